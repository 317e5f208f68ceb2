import SystemClipboard from '@react-native-clipboard/clipboard';
import { createClipboard } from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({ setString: jest.fn() }));

test('copies text to the system clipboard', () => {
  createClipboard().copyText('RN-1234');

  expect(SystemClipboard.setString).toHaveBeenCalledWith('RN-1234');
});
