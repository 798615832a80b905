import { POI_TYPES, type PoiType } from '@keelway/domain/places';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { PlaceSymbol } from '../../components/PlaceSymbol';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Row } from '../../components/Stack';
import { LimitedFontScale, Text } from '../../components/Text';
import { Toggle } from '../../components/Toggle';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../services/ServicesContext';
import { setChartVisibility, setTypeVisibility, useMapLayerStore } from '../../stores/mapLayerStore';
import { updateSettings, useSettingsStore } from '../../stores/settingsStore';
import { createStyles } from '../../theme';
import { AisToggleRow } from './ais/AisToggleRow';
import { SheetRows } from './SheetRows';

const APPEARANCES = [
  { value: 'auto', icon: 'theme-light-dark' },
  { value: 'light', icon: 'white-balance-sunny' },
  { value: 'dark', icon: 'moon-waning-crescent' },
  { value: 'night', icon: 'eye-outline' },
] as const;

function TypeTile({ type }: { type: PoiType }): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const styles = useStyles();

  const isVisible = useMapLayerStore(layers => layers.visibleTypes.includes(type));
  return (
    <Touchable
      role="checkbox"
      aria-checked={isVisible}
      aria-label={t(`layers.types.${type}`)}
      onPress={() => {
        haptics.play('selection');
        setTypeVisibility(type, !isVisible);
      }}
      style={[styles.tile, isVisible && styles.visibleTile]}
    >
      <Row style={styles.symbols}>
        <PlaceSymbol kind={type} isMuted={!isVisible} />
        <Icon
          name={isVisible ? 'check-circle' : 'circle-outline'}
          size="small"
          color={isVisible ? 'primaryText' : 'borderStrong'}
        />
      </Row>
      <Text variant="subheadStrong" color={isVisible ? 'text' : 'textSecondary'} numberOfLines={1} adjustsFontSizeToFit>
        {t(`layers.types.${type}`)}
      </Text>
    </Touchable>
  );
}

export function LayersPanel(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const appearance = useSettingsStore(settings => settings.appearance);
  const isChartVisible = useMapLayerStore(layers => layers.isChartVisible);
  return (
    <>
      <SegmentedControl
        accessibilityLabel={t('layers.appearance')}
        options={APPEARANCES.map(option => ({ ...option, label: t(`layers.appearances.${option.value}`) }))}
        value={appearance}
        onChange={value => updateSettings({ appearance: value })}
      />
      <LimitedFontScale>
        <View style={styles.grid}>
          {POI_TYPES.map(type => (
            <TypeTile key={type} type={type} />
          ))}
        </View>
      </LimitedFontScale>
      <SheetRows>
        <ListRow
          icon="lighthouse"
          title={t('layers.chart')}
          trailing={
            <Toggle accessibilityLabel={t('layers.chart')} isOn={isChartVisible} onChange={setChartVisibility} />
          }
        />
        <AisToggleRow />
      </SheetRows>
    </>
  );
}

const useStyles = createStyles(({ colors, isCompact, radii, spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: isCompact ? '45%' : '30%',
    padding: spacing.sm,
    gap: spacing.xxs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  visibleTile: { borderColor: colors.primarySubtle, backgroundColor: colors.primarySubtle },
  symbols: { alignItems: 'flex-start', justifyContent: 'space-between' },
}));
