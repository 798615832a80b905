import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, type Tone, TONES, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  /** A large disc, for empty and error states. */
  isLarge?: boolean;
}

/** An icon on a tinted square. */
export function IconTile({ icon, tone = 'info', isLarge = false }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.tile, isLarge && styles.disc, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} size={isLarge ? 'large' : 'standard'} />
    </View>
  );
}

const useStyles = createStyles(({ radii, sizes }) => ({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: { width: 60, height: 60, borderRadius: radii.pill },
}));
