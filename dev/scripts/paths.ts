import path from 'node:path';

export const PREVIEW_DIRECTORY = path.resolve(__dirname, '..');
export const PUBLIC_DIRECTORY = path.join(PREVIEW_DIRECTORY, 'public');
export const EXPORT_DIRECTORY = path.join(PREVIEW_DIRECTORY, 'dist');
export const MODULES_DIRECTORY = path.resolve(PREVIEW_DIRECTORY, '../node_modules');
