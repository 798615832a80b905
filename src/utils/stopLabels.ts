import type { TFunction } from 'i18next';

export function getStopRoleLabel(t: TFunction, stopIndex: number, stopCount: number): string {
  if (stopIndex === 0) {
    return t('planner.start');
  }
  return stopIndex === stopCount - 1 ? t('planner.destination') : t('planner.via', { number: stopIndex });
}
