import { createDraft } from '@/lib/features/drafts/draft';
import { applyEdit } from '@/lib/features/drafts/draftEdits';
import { getDefaultInfo } from '@/lib/features/drafts/draftTitles';

const draft = createDraft({
  clock: { getTime: () => 0 },
  idGenerator: { createId: () => 'draft' },
});

it('stores no default title in a draft, since its text depends on the language', () => {
  const info = { ...getDefaultInfo(draft), notes: 'Paid' };

  const editedDraft = applyEdit(draft, { type: 'setInfo', info });

  expect(editedDraft.info).toEqual({ categoryId: null, notes: 'Paid', isFavorite: false });
});

it('stores a typed title in a draft', () => {
  const info = { ...getDefaultInfo(draft), title: 'Lease' };

  const editedDraft = applyEdit(draft, { type: 'setInfo', info });

  expect(editedDraft.info).toEqual(info);
});
