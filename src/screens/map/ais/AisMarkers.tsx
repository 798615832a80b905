import { type AisTarget, getAisFreshness } from '@keelway/domain/ais';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, Path } from 'react-native-svg';

import { MAP_Z_INDEX } from '../../../components/map/zIndex';
import { useServices } from '../../../services/ServicesContext';
import { useTheme } from '../../../theme';
import { useAisTraffic } from './useAisTraffic';

const ARROW_PATH = 'M0 -13L8 11L0 7L-8 11Z';
/** For a vessel whose course is unknown. */
const DIAMOND_PATH = 'M0 -9L9 0L0 9L-9 0Z';

interface AisMarkerProps {
  target: AisTarget;
  isStale: boolean;
  isSelected: boolean;
  onPress: (target: AisTarget) => void;
}

function AisMarker({ target, isStale, isSelected, onPress }: AisMarkerProps): ReactElement {
  const { t } = useTranslation();
  const { map } = useServices();
  const { colors, sizes } = useTheme();
  const directionDeg = target.cogDeg ?? target.headingDeg;
  const path = directionDeg === null ? DIAMOND_PATH : ARROW_PATH;
  const name = target.name ?? t('ais.vessel', { mmsi: target.mmsi });

  // A stale target is hollow as well as grey, so that its state does not depend on colour.
  const symbol = useMemo(() => {
    const color = isStale ? colors.map.aisTargetStale : colors.map.aisTarget;
    return (
      <Svg width={sizes.minTouchTarget} height={sizes.minTouchTarget} viewBox="-22 -22 44 44">
        {isSelected && <Circle r={20} fill={color} fillOpacity={0.18} stroke={color} strokeWidth={2} />}
        <Path d={path} stroke={colors.poi.markerBorder} strokeWidth={5} strokeLinejoin="round" />
        <Path
          d={path}
          fill={isStale ? colors.surfaceMuted : color}
          stroke={color}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
    );
  }, [colors, sizes, path, isStale, isSelected]);

  return (
    <map.Marker
      position={{ lat: target.lat, lon: target.lon }}
      rotationDeg={directionDeg ?? 0}
      zIndex={isSelected ? MAP_Z_INDEX.alert : MAP_Z_INDEX.marker}
      accessibilityLabel={isStale ? t('ais.staleVessel', { name }) : name}
      onPress={() => onPress(target)}
    >
      {symbol}
    </map.Marker>
  );
}

export function AisMarkers({
  selectedMmsi,
  onPress,
}: { selectedMmsi: string | null } & Pick<AisMarkerProps, 'onPress'>): ReactElement {
  const { targets, nowMs } = useAisTraffic();
  return (
    <>
      {targets.map(target => (
        <AisMarker
          key={target.mmsi}
          target={target}
          isStale={getAisFreshness(target, nowMs) === 'stale'}
          isSelected={target.mmsi === selectedMmsi}
          onPress={onPress}
        />
      ))}
    </>
  );
}
