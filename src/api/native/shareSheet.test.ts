import Share from 'react-native-share';
import { createShareSheet } from './shareSheet';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

const shareSheet = createShareSheet();

beforeEach(() => jest.resetAllMocks());

test('shares a file by its encoded URI', async () => {
  await shareSheet.shareFile('/cache/Zoë #1.pdf', 'application/pdf');

  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({ url: 'file:///cache/Zo%C3%AB%20%231.pdf', type: 'application/pdf' }),
  );
});

test('shares text as the message', async () => {
  await shareSheet.shareText('Please send your license.');

  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({ message: 'Please send your license.' }),
  );
});

test.each(['shareFile', 'shareText'])('%s resolves on cancel', async (method) => {
  Share.open.mockImplementation(async ({ failOnCancel = true }) => {
    if (failOnCancel) throw new Error('User did not share');
    return { success: false, dismissedAction: true };
  });

  await expect(shareSheet[method]('/cache/file.csv', 'text/csv')).resolves.toBeUndefined();
});

test('passes on a failure', async () => {
  Share.open.mockRejectedValue(new Error('not_available'));

  await expect(shareSheet.shareText('text')).rejects.toThrow('not_available');
});
