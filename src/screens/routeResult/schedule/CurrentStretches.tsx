import type { RouteSegment } from '@keelway/domain/route';
import { listCurrentStretches } from '@keelway/domain/trip';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { ShowMoreButton } from '../../../components/ShowMoreButton';
import { useFormat } from '../../../hooks/useFormat';
import { usePagedItems } from '../../../hooks/usePagedItems';
import { getFindingName } from '../../../utils/findingText';
import { DetailSection } from '../DetailSection';

const FIRST_PAGE_SIZE = 8;

/** The current, and the time that it saves or costs, on each stretch that has one. */
export function CurrentStretches({ segments }: { segments: RouteSegment[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const stretches = listCurrentStretches(segments);
  const { visibleItems, hiddenCount, showMore } = usePagedItems(stretches, FIRST_PAGE_SIZE);
  if (stretches.length === 0) {
    return <DetailSection title={t('trip.current.title')} footnote={t('trip.current.none')} />;
  }
  return (
    <DetailSection
      title={t('trip.current.title')}
      footnote={stretches.some(stretch => stretch.isTypical) ? t('trip.current.typicalNote') : undefined}
    >
      <RowGroup>
        {visibleItems.map(({ name, startKm, endKm, flowKmh, isTypical, delayMin }) => {
          const flow = t(flowKmh > 0 ? 'trip.current.with' : 'trip.current.against', {
            speed: format.formatSpeed(Math.abs(flowKmh)).text,
          });
          return (
            <ListRow
              key={startKm}
              isEmphasized
              icon={flowKmh > 0 ? 'waves-arrow-right' : 'waves-arrow-left'}
              title={getFindingName(t, name, null)}
              subtitle={`${isTypical ? t('trip.current.typical', { flow }) : flow}\n${format.formatRoutePosition(startKm)}–${format.formatDistance(endKm).value}`}
              trailing={
                delayMin === null ? (
                  <Badge tone="danger" label={t('trip.current.noHeadway')} />
                ) : (
                  <Badge
                    tone={delayMin < 0 ? 'success' : 'warning'}
                    icon="clock-outline"
                    label={format.formatSignedDuration(delayMin)}
                  />
                )
              }
            />
          );
        })}
        {hiddenCount > 0 && <ShowMoreButton hiddenCount={hiddenCount} onPress={showMore} />}
      </RowGroup>
    </DetailSection>
  );
}
