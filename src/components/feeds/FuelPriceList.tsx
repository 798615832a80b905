import { FUEL_TYPES, type FuelPrices, fuelPricesEndpoint } from '@keelway/domain/fuel';
import type { LatLng } from '@keelway/domain/geo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useEndpointQuery } from '../../hooks/queries/useEndpointQuery';
import { useFormat } from '../../hooks/useFormat';
import { PERSISTED_QUERY_OPTIONS } from '../../services/queryPersistence';
import { Banner } from '../Banner';
import { Card } from '../Card';
import { StatisticRow } from '../Figure';
import { Text } from '../Text';
import { QueryCard } from './QueryCard';

/** Pumps quote tenths of a cent, which are shown only when they are there. */
function getFractionDigitCount(price: number): number {
  return Math.round(price * 1000) % 10 === 0 ? 2 : 3;
}

function PriceCard({ prices }: { prices: FuelPrices }): ReactElement {
  const { t } = useTranslation();
  const { formatDateWithYear, formatNumber } = useFormat();
  const statistics = FUEL_TYPES.flatMap(type => {
    const price = prices[type];
    return price === null
      ? []
      : {
          label: t(`fuelPrices.types.${type}`),
          value: formatNumber(price, getFractionDigitCount(price)),
          unit: prices.currency,
        };
  });
  return (
    <Card isPadded>
      <StatisticRow statistics={statistics} />
      <Text variant="footnote" color="textSecondary">
        {/* A date without a time parses as midnight UTC. */}
        {t(`fuelPrices.asOf.${prices.unit}`, { date: formatDateWithYear(Date.parse(prices.date), 0) })}
      </Text>
    </Card>
  );
}

/** The published prices of the fuel station at `position`, with their date. */
export function FuelPriceList({ position: { lat, lon } }: { position: LatLng }): ReactElement {
  const { t } = useTranslation();
  const query = useEndpointQuery(fuelPricesEndpoint, { position: { lat, lon } }, PERSISTED_QUERY_OPTIONS);
  return (
    <QueryCard query={query} errorTitle={t('fuelPrices.loadError')}>
      {({ prices }) =>
        prices ? <PriceCard prices={prices} /> : <Banner tone="neutral" title={t('fuelPrices.none')} />
      }
    </QueryCard>
  );
}
