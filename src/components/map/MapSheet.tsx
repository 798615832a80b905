import BottomSheet, { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useCallback,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, useTheme } from '../../theme';
import { useBottomInset } from '../Screen';
import { LimitedFontScale } from '../Text';

const RESTING_INDEX = 1;
/** BottomSheet takes over new snap points asynchronously. */
const SNAP_POINT_DELAY_MS = 200;
const HANDLE_HEIGHT = 18;
const MAX_RESTING_HEIGHT_RATIO = 0.66;

export interface MapSheetHandle {
  expand(): void;
  /** Returns to the height that shows the header and the summary. */
  rest(): void;
}

/** The sheet has up to three heights: the header alone, the header with the summary, and the whole screen. */
export interface MapSheetContent {
  ref?: Ref<MapSheetHandle>;
  header: ReactNode;
  summary?: ReactNode;
  details?: ReactNode;
  /** Stays visible at every height. */
  footer?: ReactNode;
}

interface MapSheetProps extends MapSheetContent {
  containerHeight: number;
  onRestingHeightChange: (height: number) => void;
}

function useMeasuredHeight(): [number, (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(0);
  return [height, event => setHeight(Math.round(event.nativeEvent.layout.height))];
}

export function MapSheet({
  ref,
  header,
  summary,
  details,
  footer,
  containerHeight,
  onRestingHeightChange,
}: MapSheetProps): ReactElement {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const styles = useStyles();
  const topInset = useSafeAreaInsets().top + spacing.sm;
  const bottomInset = useBottomInset();
  const sheetRef = useRef<BottomSheet>(null);
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const [sheetIndex, setSheetIndex] = useState(0);
  const [headerHeight, measureHeader] = useMeasuredHeight();
  const [summaryHeight, measureSummary] = useMeasuredHeight();
  const [footerHeight, measureFooter] = useMeasuredHeight();

  const maxRestingHeight = Math.round(containerHeight * MAX_RESTING_HEIGHT_RATIO);
  const headerOnlyHeight = HANDLE_HEIGHT + headerHeight + footerHeight;
  const restingHeight = Math.min(headerOnlyHeight + summaryHeight, maxRestingHeight);
  const isSummaryClipped = headerOnlyHeight + summaryHeight > maxRestingHeight;
  const isExpandable = Boolean(details) || isSummaryClipped;
  // There are always three snap points, because BottomSheet checks its index against the previous ones and throws.
  // A height that the content does not need lies one point from the resting height.
  const collapsedHeight = Math.min(headerOnlyHeight, restingHeight) - 1;
  const snapPoints = useMemo(
    () => [collapsedHeight, restingHeight, isExpandable ? '100%' : restingHeight + 1],
    [collapsedHeight, restingHeight, isExpandable],
  );

  useEffect(() => onRestingHeightChange(restingHeight), [onRestingHeightChange, restingHeight]);
  const restSheet = useCallback(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    sheetRef.current?.snapToIndex(RESTING_INDEX);
  }, []);
  useImperativeHandle(ref, () => ({ expand: () => sheetRef.current?.expand(), rest: restSheet }), [restSheet]);

  // New content starts at its resting height. A sheet with details stays where the user is reading them.
  const hasDetails = Boolean(details);
  useEffect(() => {
    const timer = hasDetails ? undefined : setTimeout(restSheet, SNAP_POINT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [hasDetails, restingHeight, restSheet]);

  return (
    <>
      <BottomSheet
        ref={sheetRef}
        index={RESTING_INDEX}
        snapPoints={snapPoints}
        onChange={setSheetIndex}
        topInset={topInset}
        enableDynamicSizing={false}
        accessible={false}
        accessibilityLabel={t('map.sheet')}
        backgroundStyle={styles.background}
        handleStyle={styles.handle}
        handleIndicatorStyle={styles.handleIndicator}
      >
        <BottomSheetScrollView ref={scrollRef} contentContainerStyle={{ paddingBottom: footerHeight }}>
          <View onLayout={measureHeader} style={styles.block}>
            <LimitedFontScale>{header}</LimitedFontScale>
          </View>
          <View onLayout={measureSummary}>{summary && <View style={styles.block}>{summary}</View>}</View>
          {details && <View style={[styles.block, styles.details]}>{details}</View>}
        </BottomSheetScrollView>
      </BottomSheet>
      <View
        onLayout={measureFooter}
        style={[
          styles.footer,
          Boolean(footer) && (isSummaryClipped || sheetIndex > RESTING_INDEX) && styles.footerDivider,
          { paddingBottom: footer ? Math.max(bottomInset, spacing.md) : bottomInset },
        ]}
      >
        {footer && (
          <View style={styles.footerContent}>
            <LimitedFontScale>{footer}</LimitedFontScale>
          </View>
        )}
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  background: {
    backgroundColor: colors.surface,
    borderRadius: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    ...shadows.sheet,
  },
  handle: { height: HANDLE_HEIGHT, padding: 0, justifyContent: 'center' },
  handleIndicator: { width: 36, height: 5, backgroundColor: colors.inputBorder },
  block: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md, gap: spacing.md },
  details: { paddingTop: spacing.sm, gap: spacing.xl },
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderColor: colors.surface,
  },
  footerDivider: { borderColor: colors.border },
  footerContent: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, gap: spacing.sm },
}));
