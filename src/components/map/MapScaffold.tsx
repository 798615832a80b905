import type { Bounds } from '@keelway/domain/geo';
import { useIsFocused } from '@react-navigation/native';
import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapCamera, MapInsets, MapViewHandle, MapViewport, MapViewProps } from '../../services/map';
import { useServices } from '../../services/ServicesContext';
import { createStyles, useTheme } from '../../theme';
import { fitCamera, type Size } from '../../utils/mapCamera';
import { OfflineBanner } from '../OfflineBanner';
import { LimitedFontScale } from '../Text';
import { MapSheet, type MapSheetContent } from './MapSheet';
import { MapViewportContext } from './MapViewportContext';
import { SidePanel } from './SidePanel';

const CAMERA_ANIMATION_MS = 450;
/** Room for the markers and labels at a fitted route's ends. */
const FIT_MARGIN = { x: 56, y: 36 };
const MIN_FIT_SIZE = 90;

export interface MapHandle {
  moveCamera(camera: Partial<MapCamera>, durationMs?: number): void;
}

interface MapScaffoldProps extends Pick<MapViewProps, 'initialCamera' | 'onPress' | 'onLongPress' | 'onUserPan'> {
  ref?: Ref<MapHandle>;
  /** The camera fits these bounds into the uncovered area, and again when they or the screen size change. */
  fittedBounds?: Bounds;
  onViewportChange?: (viewport: MapViewport) => void;
  /** Floats at the top, under the status bar. */
  topControls?: ReactNode;
  /** Floats above the sheet. */
  bottomControls?: ReactNode;
  /** Drawn at the camera's centre. */
  centerOverlay?: ReactNode;
  sheet: MapSheetContent;
  /** Map overlays. They can call `useMapViewport`. */
  children?: ReactNode;
}

/** A full-bleed map with floating controls and one sheet, which becomes a side panel on wide screens. */
export function MapScaffold({
  ref,
  fittedBounds,
  onViewportChange,
  topControls,
  bottomControls,
  centerOverlay,
  sheet,
  children,
  ...mapProps
}: MapScaffoldProps): ReactElement {
  const { t } = useTranslation();
  const { map } = useServices();
  const { isDark, isWide, sizes } = useTheme();
  const styles = useStyles();
  const safeArea = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const isFocused = useIsFocused();
  const mapRef = useRef<MapViewHandle>(null);
  const [size, setSize] = useState<Size>(windowSize);
  const [sheetHeight, setSheetHeight] = useState(0);
  const [bottomControlsHeight, setBottomControlsHeight] = useState(0);
  const [isReady, setIsReady] = useState(false);
  const [viewport, setViewport] = useState<MapViewport | null>(null);

  const insets = useMemo<MapInsets>(
    () => ({
      top: safeArea.top,
      right: safeArea.right,
      bottom: isWide ? safeArea.bottom : sheetHeight,
      left: safeArea.left + (isWide ? sizes.sidePanelWidth : 0),
    }),
    [safeArea, isWide, sheetHeight, sizes.sidePanelWidth],
  );

  useImperativeHandle(
    ref,
    () => ({
      moveCamera: (camera, durationMs = CAMERA_ANIMATION_MS) => mapRef.current?.moveCamera(camera, durationMs),
    }),
    [],
  );

  const fitWidth = Math.max(MIN_FIT_SIZE, size.width - insets.left - insets.right - 2 * FIT_MARGIN.x);
  const fitHeight = Math.max(MIN_FIT_SIZE, size.height - insets.top - insets.bottom - 2 * FIT_MARGIN.y);
  // The route stays clear of the floating controls, unless that would leave it too little room.
  const fitTopMargin = Math.min(fitHeight / 6, sizes.mapButton);
  const fitBottomMargin = Math.min(fitHeight / 3, Math.max(0, bottomControlsHeight - FIT_MARGIN.y));
  useEffect(() => {
    if (isReady && fittedBounds) {
      mapRef.current?.moveCamera(
        fitCamera(fittedBounds, { width: fitWidth, height: fitHeight }, { top: fitTopMargin, bottom: fitBottomMargin }),
        CAMERA_ANIMATION_MS,
      );
    }
  }, [isReady, fittedBounds, fitWidth, fitHeight, fitTopMargin, fitBottomMargin]);

  return (
    // A hidden screen can report a height of 0, which the sheet does not accept as a snap point.
    <View style={styles.screen} onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)}>
      {isFocused && <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />}
      <MapViewportContext value={viewport}>
        <LimitedFontScale>
          <map.View
            {...mapProps}
            ref={mapRef}
            insets={insets}
            accessibilityLabel={t('map.label')}
            onReady={() => setIsReady(true)}
            onViewportChange={newViewport => {
              setViewport(newViewport);
              onViewportChange?.(newViewport);
            }}
          >
            {children}
          </map.View>
          <View style={[styles.controls, insets]}>
            <View style={styles.centerOverlay}>{centerOverlay}</View>
            <View style={styles.controlGroup}>
              {topControls}
              <OfflineBanner style={styles.offlineBanner} />
            </View>
            <View
              style={styles.controlGroup}
              onLayout={event => setBottomControlsHeight(event.nativeEvent.layout.height)}
            >
              {bottomControls}
            </View>
          </View>
        </LimitedFontScale>
        {isWide ? (
          <SidePanel {...sheet} />
        ) : (
          <MapSheet {...sheet} containerHeight={size.height} onRestingHeightChange={setSheetHeight} />
        )}
      </MapViewportContext>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows, spacing }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.map.land },
  controls: { position: 'absolute', justifyContent: 'space-between', pointerEvents: 'box-none' },
  controlGroup: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  centerOverlay: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  offlineBanner: shadows.floating,
}));
