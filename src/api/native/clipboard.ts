import SystemClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from '../Clipboard';

export function createClipboard(): Clipboard {
  return { copyText: (text) => SystemClipboard.setString(text) };
}
