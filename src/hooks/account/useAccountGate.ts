import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAccount } from './useAccount';

/** Returns a function that runs `action`. A guest is sent to sign in first, and `action` runs if they return signed in. */
export function useAccountGate(action: () => void): () => void {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const account = useAccount();
  const isAwaitingSignInRef = useRef(false);

  const resumeAction = useEffectEvent(() => {
    if (isAwaitingSignInRef.current && account) {
      action();
    }
    isAwaitingSignInRef.current = false;
  });
  useEffect(() => {
    if (isFocused) {
      resumeAction();
    }
  }, [isFocused]);

  return () => {
    if (account) {
      action();
    } else {
      isAwaitingSignInRef.current = true;
      navigation.navigate('SignIn');
    }
  };
}
