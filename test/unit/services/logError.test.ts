import { logError } from '@/lib/services/logger';

function createEntry(error) {
  const logger = { write: jest.fn() };
  logError(logger, 'saveDraft', error);
  return logger.write.mock.calls[0][0];
}

it('logs the operation, the name and the message', () => {
  expect(createEntry(new RangeError("pageIndex 4 isn't in 0..2"))).toEqual({
    operation: 'saveDraft',
    errorName: 'RangeError',
    message: "pageIndex 4 isn't in 0..2",
  });
});

it('keeps the message of an I/O error', () => {
  expect(createEntry(new Error('disk I/O error')).message).toBe('disk I/O error');
});

it.each([
  `Unexpected token 'S', "Secret note" is not valid JSON`,
  `Unexpected token 'S', "Secret\nsecond Secret line"... is not valid JSON`,
  'fts5: syntax error near "Secret"',
  'The file “Secret lease.pdf” couldn’t be opened.',
  'Die Datei „Secret lease.pdf“ konnte nicht geöffnet werden.',
  "ENOENT: no such file or directory, open '/data/exports/Secret lease.pdf'",
  'java.io.FileNotFoundException: /data/exports/My Secret lease.pdf (No such file)',
  'Invalid URL: https://example.com/Secret',
])('redacts the content in %j', (message) => {
  expect(JSON.stringify(createEntry(new Error(message)))).not.toContain('Secret');
});

it('omits a thrown value that is not an error', () => {
  expect(createEntry('Secret')).toEqual({
    operation: 'saveDraft',
    errorName: 'UnknownError',
    message: '',
  });
});

it('logs the cause after the error', () => {
  const logger = { write: jest.fn() };

  logError(logger, 'saveDraft', new Error('outer', { cause: new Error('inner') }));

  expect(logger.write.mock.calls.map(([entry]) => entry.message)).toEqual(['outer', 'inner']);
});
