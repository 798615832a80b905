import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useRef } from 'react';

import type { IconName } from '../components/Icon';
import { IconButton } from '../components/IconButton';

interface HeaderAction {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** Puts a button at the end of the screen's navigation header; null shows none. */
export function useHeaderAction(action: HeaderAction | null): void {
  const navigation = useNavigation();
  const actionRef = useRef(action);
  const { icon, label } = action ?? {};

  useLayoutEffect(() => {
    actionRef.current = action;
  });
  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () =>
        icon && label ? (
          <IconButton
            variant="header"
            icon={icon}
            accessibilityLabel={label}
            onPress={() => actionRef.current?.onPress()}
          />
        ) : null,
    });
  }, [navigation, icon, label]);
}
