import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';

import type { HapticIntent, HapticsService } from '../haptics';

const FEEDBACK_TYPES: Record<HapticIntent, HapticFeedbackTypes> = {
  selection: HapticFeedbackTypes.selection,
  confirmation: HapticFeedbackTypes.impactMedium,
  success: HapticFeedbackTypes.notificationSuccess,
  warning: HapticFeedbackTypes.notificationWarning,
  error: HapticFeedbackTypes.notificationError,
};

export const nativeHaptics: HapticsService = { play: intent => trigger(FEEDBACK_TYPES[intent]) };
