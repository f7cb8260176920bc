import type { Dictionary } from '../dictionary';

export const shellStrings: Dictionary['shellStrings'] = {
  tagline: 'Deine Papiere im Blick',
  drawerFooter: 'Kein Konto. Funktioniert offline.',
  closeMenu: 'Menü schließen',
  library: 'Bibliothek',
  backToLibrary: 'Zurück zur Bibliothek',
  crashTitle: 'Etwas ist schiefgelaufen',
  crashMessage: 'Deine Dokumente sind sicher. Gehe zurück zur Bibliothek und versuche es erneut.',
  notFoundTitle: 'Nichts anzuzeigen',
  notFoundMessage: 'Dieser Link führt in Wristfolio nirgendwohin.',
  upgradeTitle: 'Deine Bibliothek wird aktualisiert',
  upgradeMessage:
    'Das passiert nur einmal. Wenn du die App jetzt verlässt, geht nichts verloren, und es beginnt beim nächsten Mal neu.',
  newerDatabaseTitle: 'Aktualisiere Wristfolio',
  newerDatabaseMessage:
    'Deine Bibliothek wurde mit einer neueren Version der App gesichert. Aktualisiere die App, um sie zu öffnen. Es wurde nichts gelöscht.',
  openFailedTitle: 'Deine Bibliothek lässt sich nicht öffnen',
  openFailedMessage:
    'Es wurde nichts gelöscht. Versuche es erneut oder starte dein Smartphone neu, wenn es dabei bleibt.',
};
