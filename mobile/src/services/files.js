import { Directory, File, FileMode, Paths, UploadType } from 'expo-file-system';

const getRootDirectory = (path) => (path.startsWith('cache/') ? Paths.cache : Paths.document);

const getFile = (path) => new File(getRootDirectory(path), path);

function prepareDestination(path) {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function withHandle(file, mode, task) {
  const handle = file.open(mode);
  try {
    return task(handle);
  } finally {
    handle.close();
  }
}

/**
 * File storage. A `path` is relative, because iOS moves the app's directories on update: store
 * paths, never URIs. The system may evict paths under `cache/`; all others are permanent.
 */
export const files = {
  getUri: (path) => getFile(path).uri,
  hasFile: (path) => getFile(path).exists,
  getSize: async (uri) => new File(uri).size,
  readBytes: (uri) => new File(uri).bytes(),
  writeFile: async (path, content) => prepareDestination(path).write(content),
  copyFile: async (uri, path) => new File(uri).copy(prepareDestination(path), { overwrite: true }),

  readRange: async (uri, offset, length) =>
    withHandle(new File(uri), FileMode.ReadOnly, (handle) => {
      handle.offset = offset;
      return handle.readBytes(length);
    }),

  /** Adds `bytes` to the end of an existing file. */
  async appendFile(path, bytes) {
    if (bytes.length === 0) return;
    withHandle(getFile(path), FileMode.Append, (handle) => handle.writeBytes(bytes));
  },

  /** @returns {Promise<{ path: string, size: number }[]>} */
  async listFiles(directoryPath) {
    const directory = new Directory(getRootDirectory(directoryPath), directoryPath);
    const entries = directory.exists ? directory.list() : [];
    return entries.map(({ name, size }) => ({ path: `${directoryPath}/${name}`, size }));
  },

  async deleteFile(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  },

  async deleteDirectory(path) {
    const directory = new Directory(getRootDirectory(path), path);
    if (directory.exists) directory.delete();
  },

  /** Downloads to a temporary file first, because Android keeps the part of a failed download. */
  async downloadFile(url, path, { headers } = {}) {
    const temporaryFile = prepareDestination(`cache/downloads/${path}`);
    await File.downloadFileAsync(url, temporaryFile, { headers, idempotent: true });
    await temporaryFile.move(prepareDestination(path), { overwrite: true });
  },

  /**
   * Sends the file as the request body or, given `multipart: { fieldName, parameters }`, as a form.
   * @returns {Promise<{ status: number, body: string }>}
   */
  uploadFile(uri, url, { method, headers, multipart, onProgress, signal }) {
    return new File(uri).upload(url, {
      httpMethod: method,
      headers,
      signal,
      // An iOS background session waits days for an unreachable server, unless it is aborted.
      sessionType: signal ? 'background' : 'foreground',
      uploadType: multipart ? UploadType.MULTIPART : UploadType.BINARY_CONTENT,
      ...multipart,
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
    });
  },
};
