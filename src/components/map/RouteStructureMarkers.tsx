import { getBounds, getDistanceM } from '@keelway/domain/geo';
import type { RouteResponse, RouteStructure, Warning } from '@keelway/domain/route';
import { memo, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../services/ServicesContext';
import { createStyles, useTheme } from '../../theme';
import { describeWarning, getFindingName } from '../../utils/findingText';
import { type MarkerCandidate, thinMarkers } from '../../utils/markerThinning';
import { getStructureKind } from '../../utils/routeVerdict';
import { LabelMarker } from './LabelMarker';
import { useMapViewport } from './MapViewportContext';
import { MarkerView, ObstacleSymbol, StructureSymbol } from './markerViews';
import { MAP_Z_INDEX } from './zIndex';

const MAX_MARKER_COUNT = 60;
/** Moves a label off the line, so that it does not hide the part that it describes. */
const LABEL_OFFSET = 14;
const RADII = { obstacle: 34, lowest: 22, stop: 15, lock: 14, unknown: 13, minor: 9 };

type Candidate = MarkerCandidate &
  (
    | { kind: 'stop' }
    | { kind: 'obstacle'; key: string; warning: Warning }
    | { kind: 'lowest' | 'lock' | 'unknown' | 'minor'; key: string; structure: RouteStructure }
  );

/** Lists the markers in order of importance. Stops are drawn elsewhere, and only reserve their space. */
function listCandidates({ warnings, structures, stops, minClearanceM, navigability }: RouteResponse): Candidate[] {
  const lowest =
    navigability === 'blocked'
      ? undefined
      : structures.find(({ clearanceM }) => clearanceM !== null && clearanceM === minClearanceM);

  function getKind(structure: RouteStructure): 'lowest' | 'lock' | 'unknown' | 'minor' {
    if (structure.kind === 'lock') {
      return 'lock';
    }
    if (structure === lowest) {
      return 'lowest';
    }
    return structure.fit === 'unverified' ? 'unknown' : 'minor';
  }

  const candidates: Candidate[] = [
    ...warnings
      .filter(warning => warning.isBlocking)
      .map((warning, index) => ({
        kind: 'obstacle' as const,
        key: `obstacle-${index}`,
        warning,
        position: warning.position,
        radius: RADII.obstacle,
      })),
    ...stops.map(stop => ({ kind: 'stop' as const, position: stop.requested, radius: RADII.stop })),
    ...structures.map((structure, index) => {
      const kind = getKind(structure);
      return { kind, key: `structure-${index}`, structure, position: structure.position, radius: RADII[kind] };
    }),
  ];
  return candidates.sort((first, second) => second.radius - first.radius);
}

/** Labels stand beside a route that runs up the screen, and above one that runs across it. */
function getLabelPlacement(candidates: readonly Candidate[]): 'right' | 'above' {
  const { west, south, east, north } = getBounds(candidates.map(({ position }) => position));
  const corner = { lat: south, lon: west };
  return getDistanceM(corner, { lat: north, lon: west }) > getDistanceM(corner, { lat: south, lon: east })
    ? 'right'
    : 'above';
}

/** Marks a route's obstacles, locks and bridges, as many as fit the viewport without overlapping. */
export const RouteStructureMarkers = memo(function RouteStructureMarkers({
  response,
}: {
  response: RouteResponse;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { map } = useServices();
  const { colors } = useTheme();
  const styles = useStyles();
  const viewport = useMapViewport();
  const candidates = useMemo(() => listCandidates(response), [response]);
  const labelPlacement = useMemo(() => getLabelPlacement(candidates), [candidates]);

  function renderLabel(
    { key, position }: Exclude<Candidate, { kind: 'stop' }>,
    zIndex: number,
    name: string,
    symbol: ReactElement,
  ): ReactElement {
    return (
      <LabelMarker
        key={key}
        position={position}
        placement={labelPlacement}
        offset={LABEL_OFFSET}
        zIndex={zIndex}
        accessibilityLabel={name}
      >
        {symbol}
      </LabelMarker>
    );
  }

  function renderMarker(candidate: Candidate): ReactElement | null {
    if (candidate.kind === 'stop') {
      return null;
    }
    const { key, position } = candidate;
    if (candidate.kind === 'obstacle') {
      const { warning } = candidate;
      const limit =
        warning.code === 'CURRENT' || warning.available === null
          ? undefined
          : format.formatLimit(warning.available).text;
      const { title } = describeWarning(t, format, warning, getStructureKind(response, warning));
      return renderLabel(candidate, MAP_Z_INDEX.alert, title, <ObstacleSymbol label={limit} />);
    }
    const { kind, structure } = candidate;
    const name = getFindingName(t, structure.name, structure.kind);
    if (kind === 'lowest') {
      const clearance = format.formatLimit(structure.clearanceM ?? 0).text;
      return renderLabel(
        candidate,
        MAP_Z_INDEX.marker,
        name,
        <StructureSymbol kind={structure.kind} label={clearance} />,
      );
    }
    return (
      <map.Marker
        key={key}
        position={position}
        zIndex={kind === 'minor' ? MAP_Z_INDEX.minorMarker : MAP_Z_INDEX.marker}
        accessibilityLabel={name}
      >
        {kind === 'lock' && <StructureSymbol kind="lock" />}
        {kind === 'unknown' && (
          <MarkerView icon="help" color={colors.warningFill} contentColor={colors.onWarningFill} />
        )}
        {kind === 'minor' && <View style={styles.dot} />}
      </map.Marker>
    );
  }

  return <>{viewport && thinMarkers(candidates, viewport, MAX_MARKER_COUNT).map(renderMarker)}</>;
});

const useStyles = createStyles(({ colors, radii }) => ({
  dot: {
    width: 11,
    height: 11,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.poi.bridge,
    backgroundColor: colors.poi.markerBorder,
  },
}));
