import type { IconName } from '../components/Icon';
import type { ColorName } from './theme';

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger';

/** Each tone has an icon, so that a status never depends on colour alone. */
export const TONES: Record<Tone, { foreground: ColorName; background: ColorName; icon: IconName }> = {
  neutral: { foreground: 'text', background: 'surfaceMuted', icon: 'information-outline' },
  info: { foreground: 'primaryText', background: 'primarySubtle', icon: 'information' },
  success: { foreground: 'success', background: 'successSubtle', icon: 'check-circle' },
  warning: { foreground: 'warning', background: 'warningSubtle', icon: 'alert' },
  danger: { foreground: 'danger', background: 'dangerSubtle', icon: 'close-octagon' },
};
