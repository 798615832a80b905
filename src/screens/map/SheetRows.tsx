import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from '../../components/Card';
import { createStyles } from '../../theme';

/** List rows with dividers that extend into the sheet's padding, so that their content aligns with its text. */
export function SheetRows({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.rows}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider isInset />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  rows: { marginHorizontal: -spacing.lg, marginVertical: -spacing.sm },
}));
