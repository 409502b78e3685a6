import { MAX_BATCH_BYTES } from './limits';

/** Covers the JSON around and between the items of a batch. */
const BATCH_OVERHEAD_BYTES = 1024;

export function countJsonBytes(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}

/** Returns the leading `items` that fit in `MAX_BATCH_BYTES`, and always at least the first. */
export function takeWithinBatchBytes<Item>(
  items: readonly Item[],
  getByteCount: (item: Item) => number,
): Item[] {
  const batch: Item[] = [];
  let byteCount = BATCH_OVERHEAD_BYTES;
  for (const item of items) {
    byteCount += getByteCount(item);
    if (byteCount > MAX_BATCH_BYTES && batch.length > 0) break;
    batch.push(item);
  }
  return batch;
}
