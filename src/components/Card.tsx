import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyles } from '../theme';
import { Text } from './Text';

interface CardProps {
  isPadded?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ isPadded = false, style, children }: CardProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, isPadded && styles.padded, style]}>{children}</View>;
}

/** `isInset` aligns the line with the text of a row that has an icon. */
export function Divider({ isInset = false }: { isInset?: boolean }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.divider, isInset && styles.insetDivider]} />;
}

interface DividedRowsProps {
  isInset?: boolean;
  children: ReactNode;
}

/** Puts a divider between its children. */
export function DividedRows({ isInset = true, children }: DividedRowsProps): ReactElement[] {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider isInset={isInset} />}
        {row}
      </Fragment>
    ));
}

/** A card of rows. */
export function RowGroup(props: DividedRowsProps): ReactElement {
  return (
    <Card>
      <DividedRows {...props} />
    </Card>
  );
}

/** A heading above a card or a field. */
export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <Text variant="subheadStrong" color="textSecondary" role="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  divider: { height: 1, backgroundColor: colors.border },
  insetDivider: { marginLeft: spacing.lg + sizes.icon.standard + spacing.md },
  section: { gap: spacing.sm },
}));
