import { formatPlural } from './plural';

export const pageEditorStrings = {
  formatEditPage: (pageNumber: number) => `Edit page ${pageNumber}`,
  swipeHint: 'Swipe for more',
  pages: 'Pages',
  rotate: 'Rotate',
  crop: 'Crop',
  filter: 'Filter',

  findEdges: 'Find edges',
  edgesFound: 'Edges found',
  noEdgesFound: 'No edges found. Drag the corners yourself.',
  wholePhoto: 'Whole photo',
  moveInSteps: 'Move corners with buttons',
  cornerNames: ['Top left', 'Top right', 'Bottom right', 'Bottom left'] satisfies [
    string,
    string,
    string,
    string,
  ],
  nextCornerHint: 'Chooses the next corner',
  directions: { left: 'Move left', up: 'Move up', down: 'Move down', right: 'Move right' },
  formatCornerPosition: (cornerName: string, leftPercent: number, topPercent: number) =>
    `${cornerName}: ${leftPercent}% from the left, ${topPercent}% from the top`,

  filterNames: {
    original: 'Original',
    clean: 'Clean',
    gray: 'Gray',
    blackAndWhite: 'B&W',
  },
  formatApplyToAll: (count: number) =>
    formatPlural(count, { one: 'Apply to # page', other: 'Apply to all # pages' }),
  formatAppliedToAll: (count: number) =>
    formatPlural(count, {
      one: '# page has this filter',
      other: 'All # pages have this filter',
    }),

  formatDeleteTitle: (pageNumber: number) => `Delete page ${pageNumber}?`,
  deleteMessage: 'Until you save, Undo below your pages brings it back.',
  discardMessage: 'The pages go back to how they were when you opened the editor.',
};
