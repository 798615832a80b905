import type { RouteResponse } from '@keelway/domain/route';
import type { WindAssessment } from '@keelway/domain/trip';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { Row } from '../../../components/Stack';

const WARNING_CAUTIONS = [
  { code: 'CURRENT', icon: 'waves-arrow-left' },
  { code: 'NIGHT', icon: 'weather-night' },
  { code: 'TIDE', icon: 'waves' },
] as const;

interface CautionBadgesProps {
  response: RouteResponse;
  wind: WindAssessment | null;
}

/** A badge for each kind of warning that does not block, and one for the weather. */
export function CautionBadges({ response, wind }: CautionBadgesProps): ReactElement | null {
  const { t } = useTranslation();
  const cautions = WARNING_CAUTIONS.filter(({ code }) => response.warnings.some(warning => warning.code === code));
  const weatherCaution = wind?.peaks.find(peak => peak.isCaution);
  if (response.navigability === 'blocked' || (cautions.length === 0 && !weatherCaution)) {
    return null;
  }
  return (
    <Row gap="sm" isWrapping>
      {cautions.map(({ code, icon }) => (
        <Badge key={code} tone="warning" icon={icon} label={t(`result.cautions.${code}`)} />
      ))}
      {weatherCaution && (
        <Badge tone="warning" icon="weather-windy" label={t(`trip.wind.cautions.${weatherCaution.factor}`)} />
      )}
    </Row>
  );
}
