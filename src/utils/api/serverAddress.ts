import type { Platform } from '../../types/platform';

export type ServerAddress = { origin: string } | { problem: 'invalid' | 'notLocal' | 'notHttps' };

const PRIVATE_IPV4 = /^(127\.\d+|10\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+$/;

function isLocal({ hostname }: URL): boolean {
  return (
    ['localhost', '[::1]'].includes(hostname) ||
    hostname.endsWith('.local') ||
    PRIVATE_IPV4.test(hostname)
  );
}

/** The origin that a reader means. Plain HTTP needs a build that allows it, and a local network. */
export function readServerAddress(
  typed: string,
  { fixed, allowHttp }: Platform['server'],
): ServerAddress {
  if (fixed) return { origin: typed };
  const text = typed.trim();
  const hasScheme = text.includes('://');
  let url: URL;
  try {
    url = new URL(hasScheme ? text : `https://${text}`);
    if (!hasScheme && allowHttp && isLocal(url)) url = new URL(`http://${text}`);
  } catch {
    return { problem: 'invalid' };
  }
  // An e-mail address typed here would otherwise send the password to the reader's mail domain.
  if (!/^https?:$/.test(url.protocol) || text.includes('@')) return { problem: 'invalid' };
  if (url.protocol === 'https:') return { origin: url.origin };
  if (!allowHttp) return { problem: 'notHttps' };
  return isLocal(url) ? { origin: url.origin } : { problem: 'notLocal' };
}
