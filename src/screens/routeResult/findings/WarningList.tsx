import type { LatLng } from '@keelway/domain/geo';
import type { RouteResponse } from '@keelway/domain/route';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup, Section } from '../../../components/Card';
import { NoticeLink } from '../../../components/feeds/NoticeLink';
import { ShowMoreButton } from '../../../components/ShowMoreButton';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useFormat';
import { usePagedItems } from '../../../hooks/usePagedItems';
import { describeWarning } from '../../../utils/findingText';
import { getStructureKind } from '../../../utils/routeVerdict';
import { FindingRow } from './FindingRow';

const FIRST_PAGE_SIZE = 6;

interface WarningListProps {
  response: RouteResponse;
  onShowPosition: (position: LatLng) => void;
}

/** The route's warnings, blocking ones first. The tide warning reads the same on every stretch, so it stands once. */
export function WarningList({ response, onShowPosition }: WarningListProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const firstTideWarning = response.warnings.find(warning => warning.code === 'TIDE');
  const warnings = response.warnings
    .filter(warning => warning.code !== 'TIDE' || warning === firstTideWarning)
    .sort((first, second) => Number(second.isBlocking) - Number(first.isBlocking));
  const { visibleItems, hiddenCount, showMore } = usePagedItems(warnings, FIRST_PAGE_SIZE);
  if (warnings.length === 0) {
    return null;
  }
  return (
    <Section title={t('result.warnings')}>
      <RowGroup>
        {visibleItems.map((warning, index) => (
          <Fragment key={index}>
            <FindingRow
              tone={warning.isBlocking ? 'danger' : 'warning'}
              {...describeWarning(t, format, warning, getStructureKind(response, warning))}
              trailing={
                <Text variant="footnote" color="textSecondary">
                  {format.formatRoutePosition(warning.startKm)}
                </Text>
              }
              accessibilityHint={t('result.showOnMap')}
              onPress={() => onShowPosition(warning.position)}
            />
            <NoticeLink noticeId={warning.noticeId} />
          </Fragment>
        ))}
        {hiddenCount > 0 && <ShowMoreButton hiddenCount={hiddenCount} onPress={showMore} />}
      </RowGroup>
    </Section>
  );
}
