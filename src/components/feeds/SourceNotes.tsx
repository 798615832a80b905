import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createStyles } from '../../theme';
import { Icon } from '../Icon';
import { Column } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** The full citations of data sources, which are too long to show unasked. */
export function SourceNotes({ notes }: { notes: readonly string[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Column gap="xs">
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.toggle}>
        <Text variant="footnoteStrong" color="primaryText">
          {t('common.sources')}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size="small" color="primaryText" />
      </Touchable>
      {isExpanded &&
        notes.map(note => (
          <Text key={note} variant="footnote" color="textSecondary" selectable>
            {note}
          </Text>
        ))}
    </Column>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  toggle: { minHeight: sizes.minTouchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
}));
