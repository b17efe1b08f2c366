import axios from 'axios';

const fetchBlob = async (url, headers) =>
  (await axios.get(url, { headers, responseType: 'blob' })).data;

function buildFormData(blob, { fieldName, parameters }) {
  const formData = axios.toFormData(parameters);
  formData.append(fieldName, blob);
  return formData;
}

/** Implements the `files` service on Cache Storage, so that files survive a reload. */
export async function createBrowserFiles() {
  const cache = await caches.open('quibble-files');
  const filesByPath = new Map();

  function indexFile(path, blob) {
    filesByPath.set(path, { path, size: blob.size, uri: URL.createObjectURL(blob) });
  }

  async function storeFile(path, blob) {
    await cache.put(`/${path}`, new Response(blob));
    indexFile(path, blob);
  }

  async function deleteFile(path) {
    await cache.delete(`/${path}`);
    filesByPath.delete(path);
  }

  const listFiles = async (directory) =>
    [...filesByPath.values()].filter(({ path }) => path.startsWith(`${directory}/`));

  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    indexFile(decodeURI(new URL(request.url).pathname.slice(1)), await response.blob());
  }

  return {
    getUri: (path) => filesByPath.get(path)?.uri,
    hasFile: (path) => filesByPath.has(path),
    listFiles,
    deleteFile,
    readBytes: async (uri) => new Uint8Array(await (await fetchBlob(uri)).arrayBuffer()),
    getSize: async (uri) => (await fetchBlob(uri)).size,
    readRange: async (uri, offset, length) =>
      new Uint8Array(await (await fetchBlob(uri)).slice(offset, offset + length).arrayBuffer()),
    appendFile: async (path, bytes) =>
      storeFile(path, new Blob([await fetchBlob(filesByPath.get(path).uri), bytes])),
    writeFile: (path, content) => storeFile(path, new Blob([content])),
    copyFile: async (uri, path) => storeFile(path, await fetchBlob(uri)),
    // A reply that was cached for an <img> has no CORS header, so a download bypasses the cache.
    downloadFile: async (url, path, { headers } = {}) =>
      storeFile(path, await fetchBlob(url, { ...headers, 'Cache-Control': 'no-cache' })),

    async deleteDirectory(directory) {
      for (const { path } of await listFiles(directory)) await deleteFile(path);
    },

    async uploadFile(uri, url, { method, headers, multipart, onProgress, signal }) {
      const blob = await fetchBlob(uri);
      const { status, data } = await axios(url, {
        method,
        headers,
        signal,
        data: multipart ? buildFormData(blob, multipart) : blob,
        responseType: 'text',
        validateStatus: null,
        onUploadProgress: (event) => onProgress?.(event.progress),
      });
      return { status, body: data };
    },
  };
}
