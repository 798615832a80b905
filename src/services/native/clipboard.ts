import Clipboard from '@react-native-clipboard/clipboard';

import type { ClipboardService } from '../clipboard';

export const nativeClipboard: ClipboardService = { setText: text => Clipboard.setString(text) };
