const PAGE_BYTE_COUNT = 8192;

function zeroPage({ sqlDriver }, pageNumber: number) {
  const offset = (pageNumber - 1) * PAGE_BYTE_COUNT;
  sqlDriver.replaceBytes(sqlDriver.exportBytes().fill(0, offset, offset + PAGE_BYTE_COUNT));
}

/** Zeroes the root page of the table or index `name`. */
export async function zeroRootPage(services, name: string) {
  const [{ rootpage }] = await services.sqlDriver.query(
    'SELECT rootpage FROM sqlite_schema WHERE name = ?',
    [name],
  );
  zeroPage(services, rootpage);
}

/** Zeroes the first page that holds `text`. */
export function zeroPageWithText(services, text: string) {
  const offset = Buffer.from(services.sqlDriver.exportBytes()).indexOf(text);
  zeroPage(services, Math.floor(offset / PAGE_BYTE_COUNT) + 1);
}

export const DAMAGE_FUNCTIONS = {
  'cut in half'({ sqlDriver }) {
    const bytes = sqlDriver.exportBytes();
    sqlDriver.replaceBytes(bytes.slice(0, bytes.length / 2));
  },
  'without its header': (services) => zeroPage(services, 1),
  'without the first page of its documents': (services) => zeroRootPage(services, 'documents'),
};
