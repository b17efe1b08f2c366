// fflate reads an archive either whole in memory or by scanning for signatures, which the bytes of
// a stored JPEG can contain by chance. Reading by the central directory avoids both.
import { Inflate, strFromU8, ZipPassThrough } from 'fflate';
import { CodedError } from '../../lib/CodedError.js';
import { checkLimit } from '../../lib/transfer/limits.js';
import { yieldToEventLoop } from './batches.js';

/** @typedef {{ size: number, readRange: (offset: number, length: number) => Promise<Uint8Array> }} ByteSource */

const END_RECORD = { signature: 0x06054b50, size: 22, maxCommentSize: 0xffff };
const DIRECTORY_HEADER = { signature: 0x02014b50, size: 46 };
const LOCAL_HEADER = { signature: 0x04034b50, size: 30 };
const DEFLATE_METHOD = 8;
const STORED_CHUNK_SIZE = 512 * 1024;
// Deflate expands at most 1032-fold, which bounds the memory of one chunk at 17 MB.
const DEFLATED_CHUNK_SIZE = 16 * 1024;
const UNSAFE_PATH_PATTERN = /^[/\\]|^[a-z]:|(^|[/\\])\.\.([/\\]|$)/i;

function checkIntact(condition, message) {
  if (!condition) throw new CodedError('damagedFile', message);
}

async function readFields(source, offset, length) {
  checkIntact(offset + length <= source.size, `Range ${offset}+${length} exceeds the archive`);
  const bytes = await source.readRange(offset, length);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  return {
    bytes,
    getUint16: (index) => view.getUint16(index, true),
    getUint32: (index) => view.getUint32(index, true),
  };
}

/** Calls `onChunk(bytes)` for each consecutive chunk of a range, and yields between chunks. */
export async function readChunks(
  source,
  { offset, length, chunkSize = STORED_CHUNK_SIZE },
  onChunk,
) {
  for (let start = 0; start < length; start += chunkSize) {
    const chunk = await readFields(source, offset + start, Math.min(chunkSize, length - start));
    onChunk(chunk.bytes);
    await yieldToEventLoop();
  }
}

export async function isZipArchive(source) {
  return (
    source.size >= 4 && (await readFields(source, 0, 4)).getUint32(0) === LOCAL_HEADER.signature
  );
}

async function readEndRecord(source) {
  const tailSize = Math.min(source.size, END_RECORD.size + END_RECORD.maxCommentSize);
  const tail = await readFields(source, source.size - tailSize, tailSize);
  let index = tailSize - END_RECORD.size;
  while (index >= 0 && tail.getUint32(index) !== END_RECORD.signature) index -= 1;
  checkIntact(index >= 0, 'The archive has no end of central directory record');
  return {
    entryCount: tail.getUint16(index + 10),
    directorySize: tail.getUint32(index + 12),
    directoryOffset: tail.getUint32(index + 16),
  };
}

/**
 * Returns the archive's entries by path. Refuses a path that leads out of the archive.
 * @param {ByteSource} source
 */
export async function listZipEntries(source) {
  const { entryCount, directorySize, directoryOffset } = await readEndRecord(source);
  checkLimit('entryCount', entryCount);
  checkLimit('directoryBytes', directorySize);
  const { bytes, getUint16, getUint32 } = await readFields(source, directoryOffset, directorySize);
  const entriesByPath = new Map();

  for (let start = 0; start < directorySize;) {
    const pathStart = start + DIRECTORY_HEADER.size;
    checkIntact(
      pathStart <= directorySize && getUint32(start) === DIRECTORY_HEADER.signature,
      `No central directory header at offset ${start}`,
    );
    const pathEnd = pathStart + getUint16(start + 28);
    const path = strFromU8(bytes.subarray(pathStart, pathEnd), true);
    if (UNSAFE_PATH_PATTERN.test(path)) {
      throw new CodedError('unsafeArchive', `Entry path ${path} leaves the archive`);
    }
    entriesByPath.set(path, {
      path,
      isDeflated: getUint16(start + 10) === DEFLATE_METHOD,
      crc: getUint32(start + 16),
      compressedSize: getUint32(start + 20),
      size: getUint32(start + 24),
      offset: getUint32(start + 42),
    });
    start = pathEnd + getUint16(start + 30) + getUint16(start + 32);
  }
  return entriesByPath;
}

/**
 * Calls `onChunk(bytes)` with the content of `entry`. Throws as soon as the content outgrows its
 * declared size, and at the end when its checksum differs.
 */
export async function readZipEntry(source, entry, onChunk) {
  const { path, isDeflated, compressedSize: length } = entry;
  const header = await readFields(source, entry.offset, LOCAL_HEADER.size);
  const offset = entry.offset + LOCAL_HEADER.size + header.getUint16(26) + header.getUint16(28);

  // ZipPassThrough measures the size and the CRC-32 of what passes through it.
  const content = new ZipPassThrough(path);
  content.ondata = (_error, bytes) => {
    if (content.size > entry.size) {
      throw new CodedError('unsafeArchive', `Entry ${path} exceeds its size ${entry.size}`);
    }
    onChunk(bytes);
  };
  const input = isDeflated ? new Inflate((bytes) => content.push(bytes)) : content;
  const chunkSize = isDeflated ? DEFLATED_CHUNK_SIZE : STORED_CHUNK_SIZE;
  try {
    await readChunks(source, { offset, length, chunkSize }, (bytes) => input.push(bytes));
  } catch (error) {
    // Only fflate's own errors have a numeric code.
    checkIntact(typeof error.code !== 'number', `Entry ${path}: ${error.message}`);
    throw error;
  }
  content.push(new Uint8Array(), true);
  checkIntact(content.crc >>> 0 === entry.crc, `Entry ${path} fails its checksum`);
}
