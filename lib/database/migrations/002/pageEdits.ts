import type { Transaction } from '@/lib/database/database';
import type { Quadrilateral, Rectangle, Rotation } from '@/lib/services/geometry';
import type { ImageEdits } from '@/lib/services/imageProcessor';

interface Version1Image {
  sourceWidth: number;
  sourceHeight: number;
  rotation: Rotation;
  /** In pixels of the rotated source image. */
  crop: Rectangle | null;
}

function convertCrop({
  sourceWidth,
  sourceHeight,
  rotation,
  crop,
}: Version1Image): Quadrilateral | null {
  if (!crop) return null;
  const { x, y, width, height } = crop;
  const { left, top } = {
    0: { left: x, top: y },
    90: { left: y, top: sourceHeight - x - width },
    180: { left: sourceWidth - x - width, top: sourceHeight - y - height },
    270: { left: sourceWidth - y - height, top: x },
  }[rotation];
  const right = left + (rotation % 180 === 0 ? width : height);
  const bottom = top + (rotation % 180 === 0 ? height : width);
  return [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ];
}

/** Replaces `image.crop` of format version 1 with the `ImageEdits` that render the same pixels. */
export function upgradeVersion1Image<Image extends Version1Image>(
  image: Image,
): Omit<Image, 'crop'> & ImageEdits & { isRotationManual: boolean } {
  const { crop: _crop, ...fields } = image;
  const { rotation } = image;
  const corners = convertCrop(image);
  return { ...fields, rotation, corners, filter: 'original', isRotationManual: rotation !== 0 };
}

async function upgradeSavedCrops(transaction: Transaction): Promise<void> {
  const rows = await transaction.query<
    Omit<Version1Image, 'crop'> & { id: string; cropJson: string }
  >(
    `SELECT id, source_width AS sourceWidth, source_height AS sourceHeight, rotation,
       corners_json AS cropJson
     FROM pages WHERE corners_json IS NOT NULL`,
  );
  const entries = rows.map((row) => [
    row.id,
    convertCrop({ ...row, crop: JSON.parse(row.cropJson) as Rectangle }),
  ]);
  await transaction.run(
    `UPDATE pages SET corners_json = entries.value -> 1
     FROM json_each(?) AS entries WHERE pages.id = entries.value ->> 0`,
    [JSON.stringify(entries)],
  );
}

async function upgradeDraftPages(transaction: Transaction): Promise<void> {
  const rows = await transaction.query<{ id: string; pageJson: string }>(
    'SELECT id, page_json AS pageJson FROM draft_pages',
  );
  for (const { id, pageJson } of rows) {
    const page = upgradeVersion1Image(JSON.parse(pageJson) as Version1Image);
    await transaction.run('UPDATE draft_pages SET page_json = ? WHERE id = ?', [
      JSON.stringify(page),
      id,
    ]);
  }
}

/** Replaces each crop with four corners, and adds the filter. No page's edit key changes. */
export async function addPageEdits(transaction: Transaction): Promise<void> {
  await transaction.execute(`
    ALTER TABLE pages RENAME crop_json TO corners_json;
    ALTER TABLE pages ADD filter_name TEXT NOT NULL DEFAULT 'original';
    ALTER TABLE pages ADD is_rotation_manual INTEGER NOT NULL DEFAULT 0;
    UPDATE pages SET is_rotation_manual = 1 WHERE rotation <> 0;
  `);
  await upgradeSavedCrops(transaction);
  await upgradeDraftPages(transaction);
}
