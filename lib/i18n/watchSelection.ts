import type { WatchSelection } from '@/lib/features/watch/watchItem';

import { commonStrings, watchStrings } from './strings';

/** Lists the kinds of content in `selection`, as in "2 pages, text, 1 code". */
export function describeSelection(selection: WatchSelection): string {
  const { contents } = watchStrings;
  const { pageIds, codeIds, clips, includeText, includeNotes } = selection;
  const list = [
    clips.length > 0 && contents.formatClipCount(clips.length),
    pageIds.length > 0 && commonStrings.formatPageCount(pageIds.length),
    includeText && contents.text,
    includeNotes && contents.notes,
    codeIds.length > 0 && contents.formatCodeCount(codeIds.length),
  ]
    .filter(Boolean)
    .join(', ');
  return list === '' ? contents.titleOnly : list.charAt(0).toUpperCase() + list.slice(1);
}
