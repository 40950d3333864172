import { shareAsync } from 'expo-sharing';

import { deviceSharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('shares the file with the PDF type of each platform', async () => {
  await deviceSharing.sharePdf('file:///cache/exports/Notice.pdf', 'Notice of Contest');

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/exports/Notice.pdf', {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: 'Notice of Contest',
  });
});
