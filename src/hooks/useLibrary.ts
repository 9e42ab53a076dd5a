// The ways out of the app: links, files, the hospital's library and a feed reader.
import { useState } from 'react';
import { deleteAtomAddress, postAtomAddress } from '../types/api/library';
import type { FailureKind } from '../types/client';
import type { Platform } from '../types/platform';
import { failureOf } from '../utils/store/api';
import { libraryAddressSet, useAtomAddressQuery } from '../utils/store/library/librarySlice';
import { useAppDispatch, useAppSelector, useServices } from './useAppStore';

type Sharing = Pick<Platform, 'openInBrowser' | 'shareLink' | 'shareFile' | 'copyText'>;

export function useSharing(): Sharing {
  return useServices().platform;
}

export function useLibraryAddress(): [string, (address: string) => void] {
  const dispatch = useAppDispatch();
  const address = useAppSelector((state) => state.library.address);
  return [address, (given) => dispatch(libraryAddressSet(given))];
}

interface AtomAddress {
  /** Undefined until the server has said. */
  on: boolean | undefined;
  /** Known only just after it was made, as the server keeps a hash. */
  url: string | null;
  busy: boolean;
  failure: FailureKind | undefined;
  retry: () => void;
  create: () => void;
  revoke: () => void;
}

export function useAtomAddress(): AtomAddress {
  const { call } = useServices();
  const server = useAppSelector((state) => state.session.owner?.server);
  const { data, error, refetch } = useAtomAddressQuery();
  const [path, setPath] = useState<string | null>();
  const [attempt, setAttempt] = useState<'busy' | FailureKind>();

  async function change(route: typeof postAtomAddress | typeof deleteAtomAddress): Promise<void> {
    setAttempt('busy');
    const result = await call(route, {});
    if (result.ok) setPath('path' in result.data ? result.data.path : null);
    setAttempt(result.ok ? undefined : result.kind);
  }

  return {
    on: path === undefined ? data && data.createdAt !== null : path !== null,
    url: path ? `${server}${path}` : null,
    busy: attempt === 'busy',
    failure: attempt === 'busy' ? undefined : (attempt ?? failureOf(error)?.kind),
    retry: () => void refetch(),
    create: () => void change(postAtomAddress),
    revoke: () => void change(deleteAtomAddress),
  };
}
