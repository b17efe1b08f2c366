/** Copies shared text to the clipboard and downloads shared files. */
export const browserSharing = {
  shareText: (text) => navigator.clipboard.writeText(text),

  async shareFile(uri, { fileName }) {
    Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
  },
};
