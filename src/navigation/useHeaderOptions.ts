import type { TextStyle } from 'react-native';

import { useTheme } from '../theme';

interface HeaderOptions {
  headerStyle: { backgroundColor: string };
  headerTintColor: string;
  headerTitleStyle: Pick<TextStyle, 'fontFamily' | 'fontSize' | 'fontWeight'>;
  headerTitleAlign: 'center';
  headerShadowVisible: false;
}

/** The navy header that the stack and the tabs share. */
export function useHeaderOptions(): HeaderOptions {
  const { colors, typography } = useTheme();
  const { fontSize, fontWeight } = typography.headline;
  return {
    headerStyle: { backgroundColor: colors.header },
    headerTintColor: colors.onHeader,
    headerTitleStyle: { fontFamily: 'System', fontSize, fontWeight },
    headerTitleAlign: 'center',
    headerShadowVisible: false,
  };
}
