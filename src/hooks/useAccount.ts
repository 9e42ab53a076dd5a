import { useMemo } from 'react';
import type { Failure } from '../types/client';
import { forgetReader, leave, removeAccount } from '../utils/store/session/endSession';
import { useAppDispatch, useAppSelector } from './useAppStore';

interface Account {
  /** Whose data the device holds, also after their session has expired. */
  owner: { email: string; server: string } | null;
  /** Gives the number of changes that still did not reach the server. */
  sendUnsynced: () => Promise<number>;
  signOut: () => Promise<void>;
  /** Removes an expired session's data from the device. */
  forget: () => Promise<void>;
  /** Gives null on success. */
  deleteAccount: () => Promise<Failure | null>;
}

export function useAccount(): Account {
  const dispatch = useAppDispatch();
  const owner = useAppSelector((state) => state.session.owner);
  return useMemo(
    () => ({
      owner: owner && { email: owner.user.email, server: owner.server },
      sendUnsynced: () => dispatch((_dispatch, _getState, services) => services.sendUnsynced()),
      signOut: () => dispatch(leave()),
      forget: () => dispatch(forgetReader()),
      deleteAccount: () => dispatch(removeAccount()),
    }),
    [dispatch, owner],
  );
}
