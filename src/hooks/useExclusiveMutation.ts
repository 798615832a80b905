import { useMutation, type UseMutationOptions, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';

/** A mutation whose `mutate` is ignored while it runs. A second tap can arrive before a render disables the button. */
export function useExclusiveMutation<Result, Variables = void>(
  options: Omit<UseMutationOptions<Result, Error, Variables>, 'onSettled'>,
): UseMutationResult<Result, Error, Variables> {
  const isRunningRef = useRef(false);
  const mutation = useMutation({
    ...options,
    onSettled: () => {
      isRunningRef.current = false;
    },
  });
  return {
    ...mutation,
    mutate(...mutateArguments) {
      if (!isRunningRef.current) {
        isRunningRef.current = true;
        mutation.mutate(...mutateArguments);
      }
    },
  };
}
