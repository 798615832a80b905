import { ApiError } from '@keelway/domain/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useEntitlement } from '../../hooks/account/useEntitlement';
import { useCurrentTimeMs } from '../../hooks/useCurrentTimeMs';
import { useFormat } from '../../hooks/useFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { DiskFullError, downloadPack, removePack } from '../../services/offlinePacks';
import { useServices } from '../../services/ServicesContext';
import { usePackDownloadStore, usePackRecordStore } from '../../stores/offlinePackStore';
import { getErrorMessage } from '../../utils/errorMessage';
import { describeDownload, formatFileSize } from '../../utils/packText';
import { RowGroup } from '../Card';
import { ListRow } from '../ListRow';
import { showToast } from '../ToastHost';

interface PackMenuRowsProps {
  routeId: string;
  /** Closes the menu. */
  onClose: () => void;
}

/** Downloads, updates and removes a saved route's pack. A downloaded pack stays usable after Premium has expired. */
export function PackMenuRows({ routeId, onClose }: PackMenuRowsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const services = useServices();
  const navigation = useAppNavigation();
  const nowMs = useCurrentTimeMs();
  const isOnline = useIsOnline();
  const { isPremium } = useEntitlement();
  const record = usePackRecordStore(state => state.recordsByRouteId[routeId]);
  const download = usePackDownloadStore(state => state.downloadsByRouteId[routeId]);

  function describeFailure(error: unknown): string {
    if (error instanceof DiskFullError) {
      return t('offlinePack.diskFull', { size: formatFileSize(format, error.requiredBytes) });
    }
    return error instanceof ApiError ? getErrorMessage(t, error) : t('offlinePack.writeFailed');
  }

  function startDownload(): void {
    onClose();
    if (!isPremium) {
      navigation.navigate('Premium');
      return;
    }
    downloadPack(services, routeId).then(
      () => services.haptics.play('success'),
      (error: unknown) =>
        showToast({ tone: 'danger', title: t('offlinePack.failed'), message: describeFailure(error) }),
    );
  }

  function remove(): void {
    onClose();
    removePack(services.files, routeId).catch(services.crashReporter.captureError);
  }

  function getDownloadTexts(): { title: string; subtitle: string } {
    if (!record) {
      return { title: t('offlinePack.download'), subtitle: t('offlinePack.contents') };
    }
    return record.isDamaged
      ? { title: t('offlinePack.downloadAgain'), subtitle: t('offlinePack.damagedMessage') }
      : {
          title: t('offlinePack.update'),
          subtitle: t('offlinePack.downloaded', { age: format.formatAge(nowMs - record.downloadedAtMs) }),
        };
  }

  if (download) {
    return (
      <RowGroup>
        <ListRow icon="progress-download" title={describeDownload(t, format, download)} />
      </RowGroup>
    );
  }
  const offlineNote = isOnline ? undefined : t('offlinePack.needsConnection');
  return (
    <RowGroup>
      <ListRow
        icon="download-outline"
        {...getDownloadTexts()}
        value={offlineNote ?? (isPremium ? undefined : t('premium.name'))}
        hasChevron={isOnline && !isPremium}
        onPress={isOnline ? startDownload : undefined}
      />
      {record && (
        <ListRow
          icon="download-off-outline"
          title={t('offlinePack.remove')}
          value={formatFileSize(format, record.sizeBytes)}
          hasChevron={false}
          onPress={remove}
        />
      )}
    </RowGroup>
  );
}
