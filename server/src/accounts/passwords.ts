import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in whether they send "é" as one character or two.
const normalized = (password: string): string => password.normalize('NFKC');

/** Argon2id with the library's defaults, which are OWASP's: 19 MiB, two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(normalized(password));
}

export function isPassword(passwordHash: string, password: string): Promise<boolean> {
  return verify(passwordHash, normalized(password));
}
