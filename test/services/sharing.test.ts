import { shareAsync } from 'expo-sharing';

import { createSharingService } from '@/services/sharing/createSharingService';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

const URI = 'file:///cache/Invoice.pdf';
const OPTIONS = { mimeType: 'application/pdf', dialogTitle: 'Send invoice' };

it('opens the share sheet with the MIME type and the title', async () => {
  await createSharingService().shareFile({ uri: URI, ...OPTIONS });
  expect(shareAsync).toHaveBeenCalledWith(URI, OPTIONS);
});

it('rejects when the share sheet cannot open', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Failed to share the file'));
  await expect(createSharingService().shareFile({ uri: URI, ...OPTIONS })).rejects.toThrow(
    'Failed to share',
  );
});
