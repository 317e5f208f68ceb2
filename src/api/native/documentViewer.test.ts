import { viewDocument } from '@react-native-documents/viewer';
import { createDocumentViewer } from './documentViewer';

jest.mock('@react-native-documents/viewer', () => ({
  viewDocument: jest.fn(),
  errorCodes: { UNABLE_TO_OPEN_FILE_TYPE: 'UNABLE_TO_OPEN_FILE_TYPE' },
}));

function openDocument() {
  return createDocumentViewer().openDocument('/My Files/a.pdf', 'application/pdf', 'License');
}

test('opens a file URI with its type and title', async () => {
  viewDocument.mockResolvedValue(null);

  expect(await openDocument()).toBe('opened');
  expect(viewDocument).toHaveBeenCalledWith({
    uri: 'file:///My%20Files/a.pdf',
    mimeType: 'application/pdf',
    headerTitle: 'License',
  });
});

test('resolves with unsupported when no app opens the type', async () => {
  viewDocument.mockRejectedValue({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });

  expect(await openDocument()).toBe('unsupported');
});

test('passes on any other error', async () => {
  viewDocument.mockRejectedValue({ code: 'NULL_PRESENTER' });

  await expect(openDocument()).rejects.toEqual({ code: 'NULL_PRESENTER' });
});
