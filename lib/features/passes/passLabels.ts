import { foldText } from '@/lib/features/search/foldText';

/**
 * The labels of a pass in English, German, Spanish and French, in lowercase, with the gate and the
 * boarding time also in Italian, Portuguese and Dutch. The longest one wins, so an `other` label keeps
 * "gate closes" from being a gate, and "boarding group" from being a time.
 */
const LABELS = {
  gate: `gate, boarding gate, departure gate, gate no, gate number, flugsteig, ausgang, abfluggate,
    puerta, puerta de embarque, porte, porte d embarquement, at gate, from gate, your gate,
    uscita, porta, porta de embarque, portão, portão de embarque`,
  // On a boarding pass, this is a door of the terminal.
  entrance: 'entry gate, entrance gate',
  boarding: `boarding, boards, boards at, boarding at, boarding time, board time, boarding from,
    boarding starts, boarding starts at, boarding begins, boarding begins at, boarding ab,
    boardingzeit, boarding zeit, einstieg, einsteigezeit, einstiegszeit, einsteigen,
    embarque, hora de embarque, hora embarque, inicio de embarque, embarque a las,
    embarquement, embarquement à, heure d embarquement, début d embarquement,
    boarding opens, boarding commences, your boarding time, imbarco, orario d imbarco,
    ora d imbarco, instappen, instaptijd`,
  doors: `doors, doors open, doors at, doors open at, einlass, einlass ab, puertas,
    apertura de puertas, portes, ouverture des portes`,
  start: `time, start, starts, starts at, start time, show, showtime, kick off, beginn, uhrzeit,
    hora, inicio, comienzo, heure, début`,
  departure: `departure, departs, departure time, abflug, abflugzeit, abfahrt, salida,
    hora de salida, départ, heure de départ`,
  row: 'row, reihe, fila, rang, rangée',
  seat: 'seat, sitz, sitzplatz, platz, asiento, butaca, siège, place',
  other: `gate closes, gate close, gate closed, gate closing, gate closure, gate opens,
    boarding gate closes, boarding pass, boarding card, boarding group, boarding zone,
    boarding ends, boarding closes, boarding until, boarding deadline, end of boarding,
    last boarding, boarding ende, boarding bis, boarding gruppe, gate schließt, gate schluss,
    tarjeta de embarque, grupo de embarque, fin de embarque, fin del embarque, cierre de embarque,
    cierre del embarque, límite de embarque, cierre de puerta, cierre puerta, cierre de la puerta,
    cierre de puertas, puerta cierra, carte d embarquement, zone d embarquement,
    groupe d embarquement, fin d embarquement, fin de l embarquement, fin embarquement,
    limite d embarquement, fermeture de la porte, fermeture porte, fermeture des portes,
    porte ferme, doors close, arrival time, end time, hora de llegada, heure d arrivée,
    hora de compra, flight, flug, vuelo, vol, terminal, zone, group, gruppe, grupo, block, section,
    class, date, seq, sequence`,
};

export type LabelKind = keyof typeof LABELS;

interface Label {
  kind: LabelKind;
  start: number;
  end: number;
}

const MAX_LABEL_WORD_COUNT = 4;
const WORD_PATTERN = /[\p{L}\d]+/gu;
// A Latin-script word that only a space, a comma or an apostrophe separates from a label.
const PREVIOUS_WORD_PATTERN = /(?<![\p{L}\d])([A-Za-zÀ-ÿ]+)(?:,? |['’])$/u;
const NEXT_WORD_PATTERN = /^ ([A-Za-zÀ-ÿ]+)(?![\p{L}\d])/u;
// The letters of a gate, as in `B 12`, or `AM`.
const VALUE_LETTERS_PATTERN = /^[A-Z]{1,2}$/;
// A line with more lowercase words than this, apart from its labels, is a sentence.
const MAX_LOWERCASE_WORD_COUNT = 2;

function getLabelKey(words: readonly string[]): string {
  return foldText(words.join(' '));
}

function startsWithLowercase(text: string): boolean {
  return /^\p{Ll}/u.test(text);
}

const KINDS_BY_KEY = new Map(
  Object.entries(LABELS).flatMap(([kind, labels]) =>
    labels.split(',').map((label) => [getLabelKey([label.trim()]), kind as LabelKind]),
  ),
);

/**
 * True if the words of `text` around `labels[index]` may change its meaning, as in "Arrival gate",
 * "Latest boarding" or "Terminal / Gate". In a row of several labels, which OCR can join, a
 * capitalized word is treated as an unknown label.
 */
function isQualified(text: string, labels: readonly Label[], index: number): boolean {
  const previousLabel = labels[index - 1];
  const label = labels[index];
  const nextLabel = labels[index + 1];
  if (label?.kind !== 'gate' && label?.kind !== 'boarding') return false;
  const textBefore = text.slice(previousLabel?.end ?? 0, label.start);
  const textAfter = text.slice(label.end, nextLabel?.start);

  const isCombinedWith = (otherLabel: Label | undefined, gap: string): boolean =>
    gap.trim() === '/' && otherLabel !== undefined && otherLabel.kind !== label.kind;
  if (isCombinedWith(previousLabel, textBefore) || isCombinedWith(nextLabel, textAfter)) {
    return true;
  }

  const adjacentWords = [
    PREVIOUS_WORD_PATTERN.exec(textBefore)?.[1],
    NEXT_WORD_PATTERN.exec(textAfter)?.[1],
  ];
  return adjacentWords.some((word) => {
    if (!word || VALUE_LETTERS_PATTERN.test(word)) return false;
    return (
      labels.length === 1 ||
      startsWithLowercase(word) ||
      startsWithLowercase(text.slice(label.start))
    );
  });
}

/** Lists the labels in one line's `text`. A sentence has none. */
export function findLabels(text: string): Label[] {
  const matches = [...text.matchAll(WORD_PATTERN)];
  const words = matches.map(([word]) => word);
  const labels: Label[] = [];
  let lowercaseWordCount = 0;

  for (const [wordIndex, { 0: word, index: start }] of matches.entries()) {
    if (start < (labels.at(-1)?.end ?? 0)) continue;
    const candidates = matches.slice(wordIndex, wordIndex + MAX_LABEL_WORD_COUNT);
    const label = candidates
      .flatMap((lastMatch, offset) => {
        const kind = KINDS_BY_KEY.get(getLabelKey(words.slice(wordIndex, wordIndex + offset + 1)));
        return kind ? [{ kind, start, end: lastMatch.index + lastMatch[0].length }] : [];
      })
      .at(-1);
    if (label) labels.push(label);
    else if (startsWithLowercase(word)) lowercaseWordCount++;
    if (lowercaseWordCount > MAX_LOWERCASE_WORD_COUNT) return [];
  }
  return labels.map((label, index) =>
    isQualified(text, labels, index) ? { ...label, kind: 'other' } : label,
  );
}
