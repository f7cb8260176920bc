import { deleteDocuments } from '@/lib/features/documents/deleteDocuments';
import { listPages } from '@/lib/features/pages/pageRows';
import {
  failRepeatedlyInterruptedSteps,
  MAX_INTERRUPTION_COUNT,
} from '@/lib/features/recognition/crashGuard';
import { retryRecognition } from '@/lib/features/recognition/recognitionStatus';
import { RETRY_DELAY_MS } from '@/lib/foundation/async/backgroundLoop';
import { createQueueFixture, ROTATED_TICKET, TICKET } from '@/test/support/recognitionQueueFixture';

let fixture;
let dependencies;
beforeEach(async () => {
  fixture = await createQueueFixture();
  dependencies = fixture.dependencies;
});

describe('a change during recognition', () => {
  it('drops the text of a page that was edited', async () => {
    const documentId = await fixture.saveDocument([TICKET]);
    fixture.interruptNextOcr(() => fixture.editFirstPage(documentId, { rotation: 90 }));

    await fixture.runQueue();

    expect(await fixture.listTexts(documentId)).toEqual([TICKET.text]);
  });

  it('drops the text of a document that was deleted', async () => {
    const documentId = await fixture.saveDocument([TICKET]);
    let changedIds;
    fixture.interruptNextOcr(async () => {
      await deleteDocuments(dependencies, [documentId]);
      changedIds = fixture.recordChangedDocumentIds();
    });

    await fixture.runQueue();

    expect(changedIds).toEqual([]);
  });
});

describe('a failure', () => {
  it('of one page leaves the text of the others', async () => {
    const documentId = await fixture.saveDocument([{ text: 'One' }, { text: 'Two' }]);
    fixture.recognizeLines.mockRejectedValueOnce(new Error('Engine failure'));

    await fixture.runQueue();

    expect(await fixture.listTexts(documentId)).toEqual(['', 'Two']);
    expect(await fixture.getSummary(documentId)).toMatchObject({
      ocrStatus: 'failed',
      ocrFailedPageCount: 1,
      codeScanStatus: 'done',
    });
  });

  it('is the only step that a retry runs again', async () => {
    const documentId = await fixture.saveDocument([{ text: 'One' }, { text: 'Two' }]);
    fixture.recognizeLines.mockRejectedValueOnce(new Error('Engine failure'));
    await fixture.runQueue();
    fixture.recognizeLines.mockClear();

    await retryRecognition(dependencies, documentId);
    await fixture.queue.waitUntilIdle();

    expect(await fixture.listTexts(documentId)).toEqual(['One', 'Two']);
    expect(fixture.recognizeLines).toHaveBeenCalledTimes(1);
  });

  it('to write an image to full storage offers Retry', async () => {
    const documentId = await fixture.saveDocument([ROTATED_TICKET]);
    jest.spyOn(dependencies.fileStore, 'moveIn').mockRejectedValue(new Error('ENOSPC'));

    await fixture.runQueue();

    expect(await fixture.getSummary(documentId)).toMatchObject({
      ocrStatus: 'failed',
      codeScanStatus: 'failed',
    });
  });

  it('to write to a full database pauses the queue', async () => {
    await fixture.saveDocument([TICKET]);
    const runTransaction = jest.spyOn(dependencies.database, 'runTransaction');
    runTransaction.mockRejectedValue(new Error('SQLITE_FULL'));

    await fixture.runQueue();

    expect(runTransaction).toHaveBeenCalledTimes(1);
  });

  it('to write to a full database is retried after RETRY_DELAY_MS', async () => {
    const documentId = await fixture.saveDocument([TICKET]);
    const runTransaction = jest.spyOn(dependencies.database, 'runTransaction');
    runTransaction.mockRejectedValue(new Error('SQLITE_FULL'));
    await fixture.runQueue();
    runTransaction.mockRestore();

    dependencies.clock.advance(RETRY_DELAY_MS);
    await fixture.queue.waitUntilIdle();

    expect(await fixture.listTexts(documentId)).toEqual([TICKET.text]);
  });
});

describe('an interruption', () => {
  it('by a restart reruns only the unfinished pages', async () => {
    const finishedPage = { text: 'Redone', ocrText: 'Kept', ocrStatus: 'done' };
    const documentId = await fixture.saveDocument([
      finishedPage,
      { text: 'Two', ocrStatus: 'running' },
    ]);

    await fixture.runQueue();

    expect(await fixture.listTexts(documentId)).toEqual(['Kept', 'Two']);
  });

  it('by a crash at every launch ends as a failure of that page alone', async () => {
    const documentId = await fixture.saveDocument([
      { text: 'One', ocrStatus: 'running' },
      { text: 'Two' },
    ]);
    for (let launchCount = 1; launchCount < MAX_INTERRUPTION_COUNT; launchCount++) {
      await failRepeatedlyInterruptedSteps(dependencies.database);
    }

    await fixture.runQueue();

    expect(await listPages(dependencies.database, documentId)).toMatchObject([
      { ocrStatus: 'failed' },
      { ocrStatus: 'done' },
    ]);
  });

  it('by a suspension is not a failure', async () => {
    const documentId = await fixture.saveDocument([TICKET]);
    fixture.interruptNextOcr(() => {
      dependencies.appLifecycle.emit('background');
      throw new Error('The request was cancelled');
    });
    await fixture.runQueue();

    dependencies.appLifecycle.emit('active');
    await fixture.queue.waitUntilIdle();

    expect(await fixture.listTexts(documentId)).toEqual([TICKET.text]);
  });

  it('by stop ends after the current step', async () => {
    const documentId = await fixture.saveDocument([TICKET, TICKET]);
    fixture.interruptNextOcr(() => void fixture.queue.stop());

    await fixture.runQueue();

    expect(await fixture.getSummary(documentId)).toMatchObject({ ocrFinishedPageCount: 1 });
  });
});
