import type { TFunction } from 'i18next';

import type { PackDownload } from '../stores/offlinePackStore';
import { createQuantity, type QuantityFormat } from './quantityFormat';

const BYTES_PER_KB = 1000;
const BYTES_PER_MB = 1_000_000;

export function formatFileSize({ formatNumber }: QuantityFormat, sizeBytes: number): string {
  return sizeBytes < BYTES_PER_MB
    ? createQuantity(formatNumber(Math.ceil(sizeBytes / BYTES_PER_KB)), 'kB').text
    : createQuantity(formatNumber(sizeBytes / BYTES_PER_MB, 1), 'MB').text;
}

export function describeDownload(
  t: TFunction,
  format: QuantityFormat,
  { loadedBytes, totalBytes }: PackDownload,
): string {
  if (loadedBytes === 0) {
    return t('offlinePack.preparing');
  }
  // With compression, the total can count the compressed bytes and `loadedBytes` the decompressed ones.
  const progress =
    totalBytes !== undefined && loadedBytes <= totalBytes
      ? createQuantity(format.formatNumber((100 * loadedBytes) / totalBytes), '%').text
      : formatFileSize(format, loadedBytes);
  return t('offlinePack.downloading', { progress });
}
