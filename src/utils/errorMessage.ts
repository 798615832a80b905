import { ApiError } from '@keelway/domain/api';
import type { TFunction } from 'i18next';

/** Returns the text that tells a user why a request failed. An error's own message is never shown. */
export function getErrorMessage(t: TFunction, error: unknown): string {
  return t(`errors.${error instanceof ApiError ? error.code : 'INTERNAL'}`);
}
