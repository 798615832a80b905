import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, useTheme } from '../../theme';
import { useBottomInset } from '../Screen';
import { LimitedFontScale } from '../Text';
import type { MapSheetContent } from './MapSheet';

/** The map sheet's content as a card beside the map, for tablets and landscape. */
export function SidePanel({ ref, header, summary, details, footer }: MapSheetContent): ReactElement {
  const { spacing } = useTheme();
  const styles = useStyles();
  const { top, left } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const scrollRef = useRef<ScrollView>(null);
  const detailsOffsetRef = useRef(0);

  useImperativeHandle(
    ref,
    () => ({
      expand: () => scrollRef.current?.scrollTo({ y: detailsOffsetRef.current }),
      // The panel never covers the map, so it keeps its scroll position.
      rest: () => undefined,
    }),
    [],
  );

  return (
    <View
      style={[
        styles.area,
        { top: top + spacing.md, bottom: Math.max(bottomInset, spacing.md), left: left + spacing.md },
      ]}
    >
      <View style={styles.panel}>
        <ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
          <LimitedFontScale>{header}</LimitedFontScale>
          {summary}
          {details && (
            <View
              style={styles.details}
              onLayout={event => {
                detailsOffsetRef.current = event.nativeEvent.layout.y;
              }}
            >
              {details}
            </View>
          )}
        </ScrollView>
        {footer && (
          <View style={styles.footer}>
            <LimitedFontScale>{footer}</LimitedFontScale>
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  area: { position: 'absolute', width: sizes.sidePanelWidth - spacing.md, pointerEvents: 'box-none' },
  panel: { flexShrink: 1, borderRadius: radii.sheet, backgroundColor: colors.surface, ...shadows.floating },
  content: { padding: spacing.lg, gap: spacing.md },
  details: { paddingTop: spacing.sm, gap: spacing.xl },
  footer: { padding: spacing.md, gap: spacing.sm, borderTopWidth: 1, borderColor: colors.border },
}));
