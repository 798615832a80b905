import { type Account, useSessionStore } from '../../stores/accountStore';

/** The signed-in account, or null for a guest. */
export function useAccount(): Account | null {
  return useSessionStore(session => session.account);
}
