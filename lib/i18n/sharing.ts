import { commonStrings } from './common';

export const sharingStrings = {
  shareOriginal: 'Share original',
  currentPages: 'Current pages',
  currentPagesDescription: (pageCount: number) =>
    `A PDF of the ${commonStrings.pageCount(pageCount)} as you see ${pageCount === 1 ? 'it' : 'them'} here`,
  uneditedFile: 'Unedited file',
  uneditedFileDescription: 'As you imported it, with anything you removed or cropped',
  preparingPdf: 'Preparing the PDF…',
  pageUnreadable: (pageNumber: number) =>
    `Page ${pageNumber} can’t be read. Remove it in Edit Pages, then share again.`,
} as const;
