import type { LatLng } from '@keelway/domain/geo';
import type { DataGap, RouteResponse } from '@keelway/domain/route';
import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup, Section } from '../../../components/Card';
import { NoticeLink } from '../../../components/feeds/NoticeLink';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { ShowMoreButton } from '../../../components/ShowMoreButton';
import { useFormat } from '../../../hooks/useFormat';
import { usePagedItems } from '../../../hooks/usePagedItems';
import { describeDataGaps, getFindingName, STRUCTURE_ICONS } from '../../../utils/findingText';
import { getStructureKind, groupDataGaps } from '../../../utils/routeVerdict';
import { FindingRow } from './FindingRow';

const FIRST_PAGE_SIZE = 12;

interface DataGapListProps {
  response: RouteResponse;
  onShowPosition: (position: LatLng) => void;
}

function DataGapGroup({ gaps, response, onShowPosition }: DataGapListProps & { gaps: DataGap[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [isExpanded, setIsExpanded] = useState(false);
  const { visibleItems, hiddenCount, showMore } = usePagedItems(gaps, FIRST_PAGE_SIZE);
  return (
    <>
      <FindingRow
        tone="warning"
        {...describeDataGaps(t, format, gaps)}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size="medium" color="textSecondary" />}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        visibleItems.map((gap, index) => {
          const structureKind = getStructureKind(response, gap);
          return (
            <Fragment key={index}>
              <ListRow
                icon={structureKind ? STRUCTURE_ICONS[structureKind] : 'waves'}
                title={getFindingName(t, gap.name, structureKind)}
                value={format.formatRoutePosition(gap.startKm)}
                onPress={() => onShowPosition(gap.position)}
              />
              <NoticeLink noticeId={gap.noticeId} />
            </Fragment>
          );
        })}
      {isExpanded && hiddenCount > 0 && <ShowMoreButton hiddenCount={hiddenCount} onPress={showMore} />}
    </>
  );
}

/** What the data does not say about the route, grouped by kind. */
export function DataGapList(props: DataGapListProps): ReactElement | null {
  const { t } = useTranslation();
  const groups = groupDataGaps(props.response.dataGaps);
  if (groups.length === 0) {
    return null;
  }
  return (
    <Section title={t('result.notChecked')}>
      <RowGroup>
        {groups.map(gaps => (
          <DataGapGroup key={gaps[0].kind} gaps={gaps} {...props} />
        ))}
      </RowGroup>
    </Section>
  );
}
