import {
  DIMENSION_LIMITATION_CODES,
  getNoticeValidity,
  hasLimitationCode,
  type Notice,
  ROUTING_LIMITATION_CODES,
} from '@keelway/domain/notice';
import { createCoordinatesPlace } from '@keelway/domain/places';
import type { Interval } from '@keelway/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { CachedCopyBadge } from '../../components/CachedCopyBadge';
import { Card, RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { Screen } from '../../components/Screen';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useNotice } from '../../hooks/queries/useNews';
import { useCurrentTimeMs } from '../../hooks/useCurrentTimeMs';
import { useFormat } from '../../hooks/useFormat';
import type { StackScreenProps } from '../../navigation/types';
import { getNoticeCategory } from './noticeCategory';

function getValidityStatus({ startMs, endMs }: Interval, nowMs: number): 'upcoming' | 'valid' | 'ended' {
  if (nowMs < startMs) {
    return 'upcoming';
  }
  return nowMs < endMs ? 'valid' : 'ended';
}

function NoticeContent({ notice }: { notice: Notice }): ReactElement {
  const { t } = useTranslation();
  const { formatDateWithYear, formatLimit, formatTime } = useFormat();
  const nowMs = useCurrentTimeMs();
  const category = getNoticeCategory(notice);
  const validity = getNoticeValidity(notice);
  const formatDateTime = (epochMs: number): string => `${formatDateWithYear(epochMs)}, ${formatTime(epochMs)}`;
  const limit = notice.valueM === null ? t('news.limitUnknown') : formatLimit(notice.valueM).text;

  return (
    <>
      <Column gap="sm">
        <Row gap="sm" isWrapping>
          <Badge tone={category.tone} label={t(`news.categories.${category.key}`)} />
          <Badge icon="clock-outline" label={t(`news.status.${getValidityStatus(validity, nowMs)}`)} />
        </Row>
        <Text variant="largeTitle" role="heading">
          {notice.title}
        </Text>
        <Text variant="subhead" color="textSecondary">
          {`${notice.region}\n${t('news.published', { date: formatDateWithYear(Date.parse(notice.publishedAt)) })}`}
        </Text>
      </Column>
      <Card isPadded>
        <Text selectable>{notice.body}</Text>
      </Card>
      <RowGroup>
        {notice.limitationCode !== null && (
          <ListRow
            icon="sign-caution"
            title={t(`news.limitations.${notice.limitationCode}`)}
            value={hasLimitationCode(notice, DIMENSION_LIMITATION_CODES) ? limit : undefined}
          />
        )}
        <ListRow icon="calendar-start" title={t('news.validFrom')} value={formatDateTime(validity.startMs)} />
        <ListRow
          icon="calendar-end"
          title={t('news.validUntil')}
          value={notice.validUntil === null ? t('news.openEnded') : formatDateTime(validity.endMs)}
        />
      </RowGroup>
      <Text variant="footnote" color="textSecondary">
        {`${t(hasLimitationCode(notice, ROUTING_LIMITATION_CODES) ? 'news.appliedToRoutes' : 'news.notAppliedToRoutes')} ${t('news.deviceTimeNote')}`}
      </Text>
    </>
  );
}

export function NewsDetailScreen({ navigation, route }: StackScreenProps<'NewsDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = useNotice(route.params.noticeId);
  const notice = query.data?.notices[0];

  if (!notice) {
    return (
      <Screen>
        <QueryPlaceholder query={query} errorTitle={t('news.detailLoadError')} />
      </Screen>
    );
  }
  const position = notice.positions[Math.floor(notice.positions.length / 2)];
  const showOnMap = (): void =>
    navigation.popTo('Tabs', {
      screen: 'Map',
      params: { place: { ...createCoordinatesPlace(position), name: notice.title } },
    });
  return (
    <Screen
      footer={
        position && (
          <Button variant="secondary" icon="map-marker-outline" label={t('news.showOnMap')} onPress={showOnMap} />
        )
      }
    >
      <CachedCopyBadge query={query} />
      <NoticeContent notice={notice} />
    </Screen>
  );
}
