import type { Platform } from '../../types/platform';

export const openInBrowser: Platform['openInBrowser'] = async (url) => {
  window.open(url, '_blank', 'noopener,noreferrer');
};

/** Uses the system's share sheet where the browser has one, and otherwise copies the link. */
export const shareLink: Platform['shareLink'] = async (link) => {
  try {
    if (typeof navigator.share === 'function') {
      await navigator.share(link);
      return 'shared';
    }
    await navigator.clipboard.writeText(link.url);
    return 'copied';
  } catch (error) {
    return error instanceof DOMException && error.name === 'AbortError' ? 'dismissed' : 'failed';
  }
};

export const shareFile: Platform['shareFile'] = async ({ name, mimeType, text }) => {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  // Safari reads the address only once the reader has agreed to the download.
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
  return 'downloaded';
};

export const removeSharedFiles: Platform['removeSharedFiles'] = () => Promise.resolve();
