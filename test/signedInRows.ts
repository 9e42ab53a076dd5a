import type { Session } from '../src/types/api/accounts';

/** What a device's storage holds just after a sign-in. */
export function signedInRows(server: string, { token, user, onboarded }: Session) {
  return {
    'credentials.v1': JSON.stringify({ server, token }),
    'persist:session': JSON.stringify({
      owner: JSON.stringify({ user, server }),
      onboarded: JSON.stringify(onboarded),
      _persist: JSON.stringify({ version: 1, rehydrated: true }),
    }),
  };
}
