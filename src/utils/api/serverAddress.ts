type ParsedAddress = { origin: string } | { problem: 'invalid' | 'insecure' };

const PRIVATE_IPV4 = /^(127\.\d+|10\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+$/;

function isLocal({ hostname }: URL): boolean {
  return (
    ['localhost', '[::1]'].includes(hostname) ||
    hostname.endsWith('.local') ||
    PRIVATE_IPV4.test(hostname)
  );
}

/** The origin that a reader means. A password travels unencrypted only within a local network. */
export function parseServerAddress(typed: string): ParsedAddress {
  const text = typed.trim();
  const hasScheme = text.includes('://');
  let url: URL;
  try {
    url = new URL(hasScheme ? text : `https://${text}`);
    if (!hasScheme && isLocal(url)) url = new URL(`http://${text}`);
  } catch {
    return { problem: 'invalid' };
  }
  // An e-mail address typed here would otherwise send the password to the reader's mail domain.
  if (!/^https?:$/.test(url.protocol) || text.includes('@')) return { problem: 'invalid' };
  return url.protocol === 'http:' && !isLocal(url)
    ? { problem: 'insecure' }
    : { origin: url.origin };
}
