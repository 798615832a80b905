import { getRouteProgress } from '@keelway/domain/guidance';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { Divider } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Text } from '../../components/Text';
import type { Trip } from '../../stores/tripStore';
import { createStyles, useTheme } from '../../theme';
import { StructureRow } from './StructureRow';

/** The locks and bridges ahead. It covers the map instead of being a screen, so that it keeps the night colours. */
export function StructureList({ trip, onClose }: { trip: Trip; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { structures } = trip.route.response;
  const { nextStructureIndex } = getRouteProgress(trip.route, trip.guidance);
  const indexes = useMemo(
    () => structures.map((_, index) => index).slice(nextStructureIndex),
    [structures, nextStructureIndex],
  );
  return (
    <View
      style={[
        styles.overlay,
        { paddingTop: top, paddingRight: right, paddingBottom: Math.max(bottom, spacing.md), paddingLeft: left },
      ]}
    >
      <View style={styles.column}>
        <View style={styles.header}>
          <Text variant="largeTitle" role="heading">
            {t('live.structures')}
          </Text>
          {indexes.length > 0 && (
            <Text color="textSecondary">{t('live.structureCount', { count: indexes.length })}</Text>
          )}
        </View>
        <Divider />
        {indexes.length === 0 ? (
          <EmptyState icon="bridge" title={t('live.noStructures')} message={t('live.noStructuresMessage')} />
        ) : (
          <FlashList
            data={indexes}
            extraData={trip}
            keyExtractor={String}
            ItemSeparatorComponent={Divider}
            renderItem={({ item }) => (
              <View accessible>
                <StructureRow trip={trip} structureIndex={item} />
              </View>
            )}
          />
        )}
        <Button
          variant="secondary"
          icon="map-outline"
          label={t('live.backToMap')}
          onPress={onClose}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  overlay: { ...StyleSheet.absoluteFill, alignItems: 'center', backgroundColor: colors.surface },
  column: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth },
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  button: { minHeight: sizes.minTouchTargetUnderway, marginHorizontal: spacing.lg, marginTop: spacing.md },
}));
