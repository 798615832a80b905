import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { RowGroup } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { useServices } from '../../services/ServicesContext';
import { createStyles } from '../../theme';

/** Below the scroll view's own threshold, so that a drag on the handle wins over scrolling. */
const DRAG_ACTIVATION_OFFSET = 4;

interface ReorderableRowProps {
  label: string;
  index: number;
  rowCount: number;
  onMove: (targetIndex: number) => void;
  /** Receives the drag handle, to place it in the row. */
  children: (handle: ReactNode) => ReactNode;
}

/** A row that moves by dragging its handle. Tapping the handle offers the same moves without a gesture. */
export function ReorderableRow({ label, index, rowCount, onMove, children }: ReorderableRowProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const styles = useStyles();
  const [rowHeight, setRowHeight] = useState(1);
  const [isDragging, setIsDragging] = useState(false);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const hasDragged = useSharedValue(false);
  const offsetY = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.value }] }));

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-DRAG_ACTIVATION_OFFSET, DRAG_ACTIVATION_OFFSET])
    .onBegin(() => hasDragged.set(false))
    .onStart(() => {
      hasDragged.set(true);
      haptics.play('selection');
      setIsDragging(true);
    })
    .onUpdate(({ translationY }) =>
      offsetY.set(Math.max(-index * rowHeight, Math.min((rowCount - 1 - index) * rowHeight, translationY))),
    )
    .onEnd(() => onMove(index + Math.round(offsetY.get() / rowHeight)))
    .onFinalize(() => {
      offsetY.set(0);
      setIsDragging(false);
    });

  // The handle moves with the finger, so the end of a drag can also arrive as a press.
  function handlePress(): void {
    setIsMenuOpen(!hasDragged.get());
    hasDragged.set(false);
  }

  function moveFromMenu(targetIndex: number): void {
    setIsMenuOpen(false);
    onMove(targetIndex);
  }

  return (
    <Animated.View
      onLayout={event => setRowHeight(event.nativeEvent.layout.height)}
      style={[isDragging && styles.dragging, animatedStyle]}
    >
      {children(
        <GestureDetector gesture={drag}>
          <View collapsable={false}>
            <IconButton
              icon="drag-horizontal-variant"
              accessibilityLabel={t('planner.reorder', { stop: label })}
              onPress={handlePress}
            />
          </View>
        </GestureDetector>,
      )}
      {isMenuOpen && (
        <Dialog title={label} onClose={() => setIsMenuOpen(false)}>
          <RowGroup>
            {index > 0 && (
              <ListRow
                icon="arrow-up"
                title={t('planner.moveUp')}
                hasChevron={false}
                onPress={() => moveFromMenu(index - 1)}
              />
            )}
            {index < rowCount - 1 && (
              <ListRow
                icon="arrow-down"
                title={t('planner.moveDown')}
                hasChevron={false}
                onPress={() => moveFromMenu(index + 1)}
              />
            )}
          </RowGroup>
        </Dialog>
      )}
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  dragging: { zIndex: 1, backgroundColor: colors.surface, ...shadows.floating },
}));
