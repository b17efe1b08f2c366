import { CodedError } from '../../lib/CodedError.js';
import { removeNullCharacters } from '../../lib/text.js';

/** A reviver makes parsing several times slower, and few files need it. */
const parseJson = (text) =>
  JSON.parse(text, text.includes('\\u0000') ? removeNullCharacters : undefined);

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
    parseDocument: () => runDecoding(() => parseJson(text)),
  };
}
