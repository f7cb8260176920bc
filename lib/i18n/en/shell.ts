export const shellStrings = {
  tagline: 'Your papers, at a glance',
  drawerFooter: 'No account. Works offline.',
  closeMenu: 'Close menu',
  library: 'Library',
  backToLibrary: 'Back to Library',
  crashTitle: 'Something went wrong',
  crashMessage: 'Your documents are safe. Go back to the Library and try again.',
  notFoundTitle: 'Nothing to show here',
  notFoundMessage: 'That link doesn’t lead anywhere in Wristfolio.',
  upgradeTitle: 'Updating your library',
  upgradeMessage:
    'This happens once. If you leave now, nothing is lost and it starts again next time.',
  newerDatabaseTitle: 'Update Wristfolio',
  newerDatabaseMessage:
    'Your library was saved by a newer version of the app. Update to open it. Nothing was deleted.',
  openFailedTitle: 'Your library can’t be opened',
  openFailedMessage: 'Nothing was deleted. Try again, or restart your phone if this continues.',
};
