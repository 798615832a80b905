import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { DividedRows } from '../../components/Card';
import { createStyles } from '../../theme';

/** List rows with dividers that extend into the sheet's padding, so that their content aligns with its text. */
export function SheetRows({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.rows}>
      <DividedRows>{children}</DividedRows>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  rows: { marginHorizontal: -spacing.lg, marginVertical: -spacing.sm },
}));
