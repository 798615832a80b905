import type { ReactElement, ReactNode } from 'react';

import { createStyles } from '../../theme';
import { Divider } from '../Card';
import { Column, Row } from '../Stack';
import { Text } from '../Text';

/** A card's title, with a legend or a badge at the end. */
export function CardHeader({ title, children }: { title: string; children?: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="sm" isWrapping style={styles.header}>
      <Text variant="headline" role="heading">
        {title}
      </Text>
      {children}
    </Row>
  );
}

/** Small print at the bottom of a card. */
export function CardFootnote({ lines }: { lines: string[] }): ReactElement {
  const styles = useStyles();
  return (
    <>
      <Divider />
      <Column gap="xs" style={styles.footnote}>
        {lines.map(line => (
          <Text key={line} variant="footnote" color="textSecondary">
            {line}
          </Text>
        ))}
      </Column>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: {
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  footnote: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
