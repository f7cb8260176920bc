import { describeImportFailure } from '@/lib/i18n/importFailures';

it('names the file of a failure', () => {
  expect(describeImportFailure({ fileName: 'Lease.pdf', cause: 'tooManyPages' })).toEqual({
    title: 'File too large',
    message: 'Lease.pdf has more than 200 pages.',
  });
});

it('names the pass of a failure with a passNumber', () => {
  const failure = { fileName: 'Trip.pkpasses', cause: 'damaged', passNumber: 2 } as const;

  expect(describeImportFailure(failure)).toEqual({
    title: "This pass can't be opened",
    message: 'Pass 2 of Trip.pkpasses is damaged or incomplete.',
  });
});
