import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** The first character of `name` on a disc, or a figure for a guest. */
export function Avatar({ name }: { name: string | null }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.disc}>
      {name ? (
        <Text variant="headline" color="surface" allowFontScaling={false}>
          {[...name][0].toUpperCase()}
        </Text>
      ) : (
        <Icon name="account-outline" color="surface" />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  disc: {
    width: sizes.mapButton,
    height: sizes.mapButton,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.text,
  },
}));
