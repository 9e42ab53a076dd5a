import { z } from 'zod';
import type { CredentialStore } from '../../types/platform';
import { secrets } from './secrets';

const KEY = 'credentials.v1';
const credentialsSchema = z.object({ server: z.string(), token: z.string() });

export const credentialStore: CredentialStore = {
  async read() {
    try {
      return credentialsSchema.nullable().parse(JSON.parse((await secrets.getItem(KEY)) ?? 'null'));
    } catch {
      // Android cannot decrypt what came from another phone's backup. Signing in mends that.
      return null;
    }
  },
  write: (credentials) => secrets.setItem(KEY, JSON.stringify(credentials)),
  clear: () => secrets.removeItem(KEY),
};
