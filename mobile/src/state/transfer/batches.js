import { joinDetails } from '../../lib/text.js';
import { checkLimit } from '../../lib/transfer/limits.js';
import { getSkipReason } from '../../lib/transfer/records.js';

const BATCH_SIZE = 100;
const MAX_LABEL_LENGTH = 200;

/** Lets the JavaScript thread handle touches and render. */
export const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve, 0));

/** Calls `task(batch, completedRatio)` for each slice of `items`, and yields between slices. */
export async function forEachBatch(items, task, batchSize = BATCH_SIZE) {
  for (let start = 0; start < items.length; start += batchSize) {
    if (start > 0) await yieldToEventLoop();
    const batch = items.slice(start, start + batchSize);
    await task(batch, (start + batch.length) / items.length);
  }
}

/** Returns a progress callback that maps its 0 to 1 onto `start` to `end` of `onProgress`. */
export const scaleProgress = (onProgress, start, end) => (ratio) =>
  onProgress(start + ratio * (end - start));

/** Creates a converter of record lists. A record that fails goes to `skipped` with its reason. */
export function createListConverter() {
  /** @type {import('../../lib/transfer/records.js').SkippedRecord[]} */
  const skipped = [];

  /** `labelParts` come from the file and can be of any type. */
  function skipRecord(listName, labelParts, reason) {
    const label = joinDetails(labelParts.filter((part) => typeof part === 'string'));
    skipped.push({ listName, label: label.slice(0, MAX_LABEL_LENGTH), reason });
  }

  async function convertList(listName, records, { convertRecord, listLabelParts, onProgress }) {
    checkLimit('recordCount', records.length);
    const convertedRecords = [];
    await forEachBatch(records, (batch, completedRatio) => {
      for (const record of batch) {
        try {
          convertedRecords.push(convertRecord(record));
        } catch (error) {
          const labelParts = listLabelParts?.(record ?? {}) ?? [record?.name];
          skipRecord(listName, labelParts, getSkipReason(error));
        }
      }
      onProgress?.(completedRatio);
    });
    return convertedRecords;
  }

  return { skipped, skipRecord, convertList };
}
