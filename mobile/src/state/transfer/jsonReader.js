import { CodedError } from '../../lib/CodedError.js';

/** Creates a reader of one JSON object that arrives as chunks of UTF-8. */
export function createJsonReader() {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let text = '';

  function runDecoding(task) {
    try {
      return task();
    } catch (error) {
      const code = /^\s*\{/.test(text) ? 'damagedFile' : 'unrecognizedFile';
      throw new CodedError(code, error.message);
    }
  }

  return {
    addChunk(bytes) {
      text += runDecoding(() => decoder.decode(bytes, { stream: true }));
    },
    parseDocument: () => runDecoding(() => JSON.parse(text)),
  };
}
