import type { Clipboard } from '../src/api/Clipboard';

export interface FakeClipboard extends Clipboard {
  text: string | null;
}

export function createFakeClipboard(): FakeClipboard {
  const clipboard: FakeClipboard = {
    text: null,
    copyText(text) {
      clipboard.text = text;
    },
  };
  return clipboard;
}
