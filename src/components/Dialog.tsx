import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, useTheme } from '../theme';
import { Button, type ButtonProps } from './Button';
import { SheetHeader } from './SheetHeader';
import { Column } from './Stack';
import { Text } from './Text';

interface DialogProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
}

/** A modal sheet at the bottom of the screen. It is open while it is rendered. */
export function Dialog({ title, subtitle, onClose, children }: DialogProps): ReactElement {
  const { spacing } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top + spacing.lg }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={styles.sheet}>
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}
          >
            <SheetHeader title={title} subtitle={subtitle} onClose={onClose} />
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmButton: ButtonProps;
  cancelLabel?: string;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
  onClose: () => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmButton,
  cancelLabel,
  children,
  onClose,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog title={title} onClose={onClose}>
      <Text color="textSecondary">{message}</Text>
      {children}
      <Column gap="sm">
        <Button {...confirmButton} />
        <Button label={cancelLabel ?? t('common.cancel')} variant="outline" onPress={onClose} />
      </Column>
    </Dialog>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: colors.scrim },
  sheet: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { padding: spacing.lg, gap: spacing.lg },
}));
