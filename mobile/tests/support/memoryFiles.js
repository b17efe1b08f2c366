const URI_PREFIX = 'file:///app/';

/** Implements the local half of the `files` service. Put picked files in `contentsByUri`. */
export function createMemoryFileStore() {
  const contentsByUri = new Map();
  const getUri = (path) => `${URI_PREFIX}${path}`;

  function getBuffer(uri) {
    if (!contentsByUri.has(uri)) throw new Error(`File ${uri} does not exist`);
    const content = contentsByUri.get(uri);
    return Buffer.isBuffer(content) ? content : Buffer.from(content);
  }

  const readBytes = async (uri) => new Uint8Array(getBuffer(uri));

  async function writeFile(path, content) {
    contentsByUri.set(getUri(path), content);
  }

  return {
    contentsByUri,
    getUri,
    readBytes,
    writeFile,
    hasFile: (path) => contentsByUri.has(getUri(path)),
    copyFile: async (uri, path) => writeFile(path, await readBytes(uri)),
    deleteFile: async (path) => contentsByUri.delete(getUri(path)),
    getSize: async (uri) => getBuffer(uri).length,
    readRange: async (uri, offset, length) =>
      new Uint8Array(getBuffer(uri).subarray(offset, offset + length)),
    appendFile: async (path, bytes) =>
      writeFile(path, Buffer.concat([await readBytes(getUri(path)), bytes])),
    listFiles: async (directory) =>
      [...contentsByUri]
        .filter(([uri]) => uri.startsWith(getUri(`${directory}/`)))
        .map(([uri, content]) => ({ path: uri.slice(URI_PREFIX.length), size: content.length })),
  };
}

/** Implements the `files` service in memory. */
export function createMemoryFiles(server) {
  const store = createMemoryFileStore();
  return {
    ...store,
    async deleteDirectory(directory) {
      for (const { path } of await store.listFiles(directory)) await store.deleteFile(path);
    },
    downloadFile: jest.fn((url, path) => store.writeFile(path, url)),
    uploadFile: server.uploadFile,
  };
}
