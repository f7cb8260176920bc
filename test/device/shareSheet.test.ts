import { createShareSheet } from '@/lib/device/ios/shareSheet';

it.each([
  [true, 'closed'],
  [false, 'cancelled'],
])('reports an iOS share whose completion is %s as %s', async (isCompleted, expectedResult) => {
  const shareSheet = createShareSheet({ shareFile: async () => isCompleted });

  const result = await shareSheet.shareFile('file:///backup.zip', 'application/zip');

  expect(result).toBe(expectedResult);
});
