import { Share } from 'react-native';

import { shareSheet } from '@/lib/device/ios/shareSheet';

it.each([
  [Share.sharedAction, 'closed'],
  [Share.dismissedAction, 'cancelled'],
])('reports the iOS action %s as %s', async (action, expectedResult) => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action });

  const result = await shareSheet.shareFile('file:///backup.zip', 'application/zip');

  expect(result).toBe(expectedResult);
});
