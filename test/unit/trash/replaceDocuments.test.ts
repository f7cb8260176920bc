import { restoreDocuments, trashDocuments } from '@/lib/features/trash/trashActions';
import { listTrashedIds } from '@/lib/features/trash/trashItems';
import { FAULT_KINDS, runWithEachFault } from '@/test/support/faultInjection';
import { seedDocument } from '@/test/support/seedDocument';

it.each(FAULT_KINDS)('restores a document and trashes its replacement atomically (%s)', (kind) =>
  runWithEachFault(kind, {
    async arrange(dependencies) {
      const { document: source } = await seedDocument(dependencies);
      const { document: merged } = await seedDocument(dependencies);
      await trashDocuments(dependencies, [source.id]);
      return { sourceId: source.id, mergedId: merged.id };
    },
    act: (dependencies, { sourceId, mergedId }) =>
      restoreDocuments(dependencies, [sourceId], [mergedId]),
    async assert({ database }, { sourceId, mergedId }, { error }) {
      expect(await listTrashedIds(database)).toEqual([error ? sourceId : mergedId]);
    },
  }),
);
