import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card, Section } from '../../components/Card';
import { BoatThumbnail } from '../../components/illustrations/BoatDrawing';
import { ListRow } from '../../components/ListRow';
import { RouteErrorBanner } from '../../components/RouteErrorBanner';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useActiveBoat } from '../../hooks/useActiveBoat';
import { useFormat } from '../../hooks/useFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { StackScreenProps } from '../../navigation/types';
import { useHeaderAction } from '../../navigation/useHeaderAction';
import { clearStops, usePlannerStore } from '../../stores/plannerStore';
import { describeBoat, getBoatName } from '../../utils/boatLabels';
import { DepartureCard } from './DepartureCard';
import { StopsCard } from './StopsCard';
import { usePlannerCalculation } from './usePlannerCalculation';

export function PlannerScreen({ navigation }: StackScreenProps<'Planner'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isOnline = useIsOnline();
  const boat = useActiveBoat();
  const stops = usePlannerStore(planner => planner.stops);
  const { calculate, isCalculating, error, canRetry } = usePlannerCalculation();
  const hasStops = stops.some(stop => stop !== null);

  useHeaderAction(hasStops ? { icon: 'broom', label: t('planner.clear'), onPress: clearStops } : null);

  const footer = (
    <>
      {error && <RouteErrorBanner error={error} stopCount={stops.length} />}
      <Button
        label={canRetry ? t('common.retry') : t('planner.calculate')}
        isDisabled={!calculate || !isOnline}
        isLoading={isCalculating}
        onPress={() => calculate?.()}
      />
      {(!calculate || !isOnline) && (
        <Text variant="footnote" color="textSecondary" isCentered>
          {isOnline ? t('planner.incompleteHint') : t('planner.offlineHint')}
        </Text>
      )}
    </>
  );

  return (
    <Screen footer={footer}>
      <StopsCard />
      <Section title={t('planner.boat')}>
        <Card>
          <ListRow
            isEmphasized
            leading={<BoatThumbnail type={boat.profile.type} />}
            title={getBoatName(t, boat)}
            subtitle={describeBoat(t, format, boat.profile)}
            onPress={() => navigation.navigate('BoatPicker')}
          />
        </Card>
      </Section>
      <Section title={t('trip.departure.title')}>
        <DepartureCard />
      </Section>
    </Screen>
  );
}
