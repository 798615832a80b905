import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { createStyles } from '../theme';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Floats at the bottom of its parent. */
export function UndoBanner({ message, onUndo }: { message: string; onUndo: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <Row style={styles.banner}>
      <Text variant="subhead" color="background" numberOfLines={2} style={styles.message}>
        {message}
      </Text>
      <Touchable onPress={() => onUndo()} style={styles.button}>
        <Text variant="bodyStrong" color="background">
          {t('form.undo')}
        </Text>
      </Touchable>
    </Row>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  banner: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.lg,
    paddingLeft: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.text,
    ...shadows.floating,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
  button: { minHeight: sizes.buttonHeight, paddingHorizontal: spacing.lg, justifyContent: 'center' },
}));
