import { MAX_SEARCH_QUERY_LENGTH } from '@keelway/domain/places';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Stack';
import { createStyles, MAX_FONT_SCALE, useTheme } from '../../theme';

interface SearchBarProps {
  text: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
  onBack: () => void;
}

/** The Search screen's header. */
export function SearchBar({ text, onChangeText, onSubmit, onBack }: SearchBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isCompact, isDark } = useTheme();
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <Row gap="xs" style={styles.content}>
        <IconButton variant="header" icon="arrow-left" accessibilityLabel={t('common.back')} onPress={onBack} />
        <Row gap="sm" style={styles.field}>
          <Icon name="magnify" color="textSecondary" />
          <TextInput
            autoFocus
            role="searchbox"
            aria-label={t('search.title')}
            placeholder={t(isCompact ? 'search.title' : 'search.placeholder')}
            placeholderTextColor={colors.textDisabled}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            maxFontSizeMultiplier={MAX_FONT_SCALE.limited}
            autoCorrect={false}
            autoComplete="off"
            enterKeyHint="search"
            maxLength={MAX_SEARCH_QUERY_LENGTH}
            value={text}
            onChangeText={onChangeText}
            onSubmitEditing={onSubmit}
            style={styles.input}
          />
          {text !== '' && (
            <IconButton icon="close" accessibilityLabel={t('search.clear')} onPress={() => onChangeText('')} />
          )}
        </Row>
      </Row>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing, typography }) => ({
  header: { backgroundColor: colors.header },
  content: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingVertical: spacing.sm,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
  },
  field: {
    flex: 1,
    paddingLeft: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.minTouchTarget,
    padding: 0,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
}));
