const URI_PREFIX = 'file:///app/';

/** Implements the local half of the `files` service. Put picked files in `contentsByUri`. */
export function createMemoryFileStore() {
  const contentsByUri = new Map();
  const getUri = (path) => `${URI_PREFIX}${path}`;

  async function readBytes(uri) {
    if (!contentsByUri.has(uri)) throw new Error(`File ${uri} does not exist`);
    return new Uint8Array(Buffer.from(contentsByUri.get(uri)));
  }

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
    getSize: async (uri) => (await readBytes(uri)).length,
    readRange: async (uri, offset, length) => (await readBytes(uri)).slice(offset, offset + length),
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
