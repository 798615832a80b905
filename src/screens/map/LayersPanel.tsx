import { POI_TYPES, type PoiType } from '@keelway/domain/places';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { PlaceSymbol } from '../../components/PlaceSymbol';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Toggle } from '../../components/Toggle';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../services/ServicesContext';
import { setChartVisibility, setTypeVisibility, useMapLayerStore } from '../../stores/mapLayerStore';
import { updateSettings, useSettingsStore } from '../../stores/settingsStore';
import { createStyles, useTheme } from '../../theme';
import { AisToggleRow } from './ais/AisToggleRow';
import { SheetRows } from './SheetRows';

const APPEARANCES = [
  { value: 'auto', icon: 'theme-light-dark' },
  { value: 'light', icon: 'white-balance-sunny' },
  { value: 'dark', icon: 'moon-waning-crescent' },
  { value: 'night', icon: 'eye-outline' },
] as const;

/** Above this font scale, a type's name needs half of the sheet's width. */
const MAX_THREE_COLUMN_FONT_SCALE = 1.15;

function TypeTile({ type }: { type: PoiType }): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { sizes } = useTheme();
  const styles = useStyles();
  const flexBasis = useWindowDimensions().fontScale > MAX_THREE_COLUMN_FONT_SCALE ? '45%' : '30%';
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
      style={[styles.tile, { flexBasis }, isVisible && styles.visibleTile]}
    >
      <Row style={styles.symbols}>
        <PlaceSymbol kind={type} isMuted={!isVisible} />
        <Icon
          name={isVisible ? 'check-circle' : 'circle-outline'}
          size={sizes.iconSmall}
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
      <View style={styles.grid}>
        {POI_TYPES.map(type => (
          <TypeTile key={type} type={type} />
        ))}
      </View>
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

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    padding: spacing.sm,
    gap: spacing.xxs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  visibleTile: { borderColor: colors.primarySubtle, backgroundColor: colors.primarySubtle },
  symbols: { alignItems: 'flex-start', justifyContent: 'space-between' },
}));
