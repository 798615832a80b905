import type { ClipboardService } from '../../src/services/clipboard';

export interface FakeClipboard extends ClipboardService {
  getText(): string;
}

export function createFakeClipboard(): FakeClipboard {
  let currentText = '';
  return {
    getText: () => currentText,
    setText(text) {
      currentText = text;
    },
  };
}
