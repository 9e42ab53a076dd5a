import { useMemo } from 'react';
import { changePassword } from '../types/api/accounts';
import type { Failure } from '../types/client';
import { forgetReader, leave, removeAccount } from '../utils/store/session/endSession';
import { useAppDispatch, useAppSelector, useServices } from './useAppStore';

interface Account {
  /** Whose data the device holds, also after their session has expired. */
  owner: { email: string; server: string } | null;
  /** The last reader's account proved to be deleted, and their data has left the device. */
  deleted: boolean;
  signOut: () => Promise<void>;
  /** Removes an expired session's data from the device. */
  forget: () => Promise<void>;
  /** These two give null on success. */
  deleteAccount: () => Promise<Failure | null>;
  changePassword: (body: { password: string; newPassword: string }) => Promise<Failure | null>;
}

export function useAccount(): Account {
  const dispatch = useAppDispatch();
  const { call } = useServices();
  const owner = useAppSelector((state) => state.session.owner);
  const deleted = useAppSelector((state) => state.session.status === 'deleted');
  return useMemo(
    () => ({
      owner: owner && { email: owner.user.email, server: owner.server },
      deleted,
      signOut: () => dispatch(leave()),
      forget: () => dispatch(forgetReader()),
      deleteAccount: () => dispatch(removeAccount()),
      async changePassword(body) {
        const result = await call(changePassword, { body });
        return result.ok ? null : result;
      },
    }),
    [dispatch, call, owner, deleted],
  );
}
