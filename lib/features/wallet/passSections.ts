import { walletStrings } from '@/lib/i18n/strings';
import { formatCalendarDate } from '@/lib/i18n/values';
import type { DrawingItem, DrawingRow, DrawingSection } from '@/lib/services/pageDrawer';

import { createCodeItem, DEFAULT_COLORS, PAGE_PADDING } from './drawnPage';
import type { FormattedField } from './passFields';
import type { PassContent } from './readPass';

type Colors = typeof DEFAULT_COLORS;

const BACK_COLORS: Colors = { background: '#f1f5f9', foreground: '#0f172a', label: '#475569' };
const FONT_SIZES = { label: 28, back: 28, value: 44, primary: 72, airport: 128 };
const MAX_AIRPORT_CODE_LENGTH = 5;
const MAX_SHORT_PRIMARY_LENGTH = 10;
const MAX_ROW_FIELD_COUNT = 4;
const MAX_HEADER_FIELD_COUNT = 2;

function createText(text: string, fontSize: number, color: string, isBold = false): DrawingItem[] {
  return text === '' ? [] : [{ kind: 'text', text, fontSize, color, isBold }];
}

function createImage(bytes: Uint8Array | null, maxHeight: number): DrawingItem[] {
  return bytes ? [{ kind: 'image', bytes, maxHeight }] : [];
}

function createFieldCell(
  { label, value }: Pick<FormattedField, 'label' | 'value'>,
  colors: Colors,
  fontSize = FONT_SIZES.value,
): DrawingItem[] {
  const isBack = colors === BACK_COLORS;
  return [
    ...createText(label, FONT_SIZES.label, colors.label, isBack),
    ...createText(value, fontSize, colors.foreground, !isBack),
  ];
}

function createRows(cells: DrawingItem[][], isCentered = false): DrawingRow[] {
  const filledCells = cells.filter((items) => items.length > 0);
  return filledCells.length > 0 ? [{ cells: filledCells, isCentered }] : [];
}

/** Distributes `fields` evenly over the fewest rows of at most `MAX_ROW_FIELD_COUNT`. */
function createFieldRows(fields: readonly FormattedField[], colors: Colors): DrawingRow[] {
  const rowCount = Math.ceil(fields.length / MAX_ROW_FIELD_COUNT);
  const rowLength = Math.ceil(fields.length / rowCount);
  const cells = fields.map((field) => createFieldCell(field, colors));
  return Array.from({ length: rowCount }).flatMap((_, rowIndex) =>
    createRows(cells.slice(rowIndex * rowLength, (rowIndex + 1) * rowLength)),
  );
}

function createHeaderRows({ text, images }: PassContent, colors: Colors): DrawingRow[] {
  const name = text.logoText || (images.logo ? '' : text.organization);
  const issuerCell = [
    ...createImage(images.logo, 110),
    ...createText(name, FONT_SIZES.value, colors.foreground, true),
  ];
  const fields = text.headerFields.slice(0, MAX_HEADER_FIELD_COUNT);
  return createRows([issuerCell, ...fields.map((field) => createFieldCell(field, colors))]);
}

function createPrimaryRows({ pass, text, images }: PassContent, colors: Colors): DrawingRow[] {
  const fields = text.primaryFields.slice(0, 2);
  const maxLength = Math.max(...fields.map(({ value }) => value.length));
  const isPair = fields.length === 2;
  let fontSize = FONT_SIZES.primary;
  if (maxLength <= MAX_AIRPORT_CODE_LENGTH) fontSize = FONT_SIZES.airport;
  else if (isPair && maxLength > MAX_SHORT_PRIMARY_LENGTH) fontSize = FONT_SIZES.value;

  const cells = fields.map((field) => createFieldCell(field, colors, fontSize));
  if (isPair && pass.style === 'boardingPass') {
    // The blank label lowers the arrow to the line of the values.
    const arrow = { label: fields.some(({ label }) => label) ? ' ' : '', value: '→' };
    cells.splice(1, 0, createFieldCell(arrow, colors, fontSize));
  }
  return createRows([...cells, createImage(images.thumbnail, 240)]);
}

function createFieldAndCodeRows(content: PassContent, colors: Colors): DrawingRow[] {
  const { pass, text, code, codeCaption } = content;
  const overflowFields = [
    ...text.primaryFields.slice(2),
    ...text.headerFields.slice(MAX_HEADER_FIELD_COUNT),
  ];
  const voidNotice = pass.isVoided ? walletStrings.voided : '';
  return [
    ...createPrimaryRows(content, colors),
    ...[overflowFields, text.secondaryFields, text.auxiliaryFields].flatMap((fields) =>
      createFieldRows(fields, colors),
    ),
    ...createRows([createText(voidNotice, FONT_SIZES.value, colors.foreground, true)], true),
    ...createRows([code ? [createCodeItem(code)] : []], true),
    ...createRows([createText(codeCaption, FONT_SIZES.label, colors.foreground)], true),
  ];
}

function createBackRows({ pass, text }: PassContent): DrawingRow[] {
  const notes = [
    text.description === text.organization ? '' : text.description,
    pass.date && formatCalendarDate(pass.date),
    pass.expiryDate && walletStrings.formatExpiry(formatCalendarDate(pass.expiryDate)),
    pass.style === 'boardingPass' ? walletStrings.journeyAsIssued : walletStrings.asIssued,
  ];
  const summary = { label: text.organization, value: notes.filter(Boolean).join('\n') };
  return [summary, ...text.backFields].flatMap((field) =>
    createRows([createFieldCell(field, BACK_COLORS, FONT_SIZES.back)]),
  );
}

/** Lays out `content`: the front in the pass's colors, and below it the back in `BACK_COLORS`. */
export function createPassSections(content: PassContent): DrawingSection[] {
  const colors = content.pass.colors ?? DEFAULT_COLORS;
  const front = { color: colors.background, padding: PAGE_PADDING, rowGap: 32 };
  const headerRows = createHeaderRows(content, colors);
  const bodyRows = createFieldAndCodeRows(content, colors);
  // Wallet draws the primary fields over the strip. Here they follow it, so they are legible with
  // any image.
  const stripRows = createRows([createImage(content.images.strip, 560)], true);
  const frontSections =
    stripRows.length === 0
      ? [{ ...front, rows: [...headerRows, ...bodyRows] }]
      : [
          { ...front, rows: headerRows },
          { ...front, padding: 0, rows: stripRows },
          { ...front, rows: bodyRows },
        ];
  const back = { ...front, color: BACK_COLORS.background, rows: createBackRows(content) };
  return [...frontSections, back].filter(({ rows }) => rows.length > 0);
}
