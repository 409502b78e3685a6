import { formatDecimal } from './decimal';

const BYTES_PER_KILOBYTE = 1_000;
export const BYTES_PER_MEGABYTE = 1_000_000;

/** Returns `48 KB` or `1.2 MB`. It rounds up, so a size above a limit never reads as the limit. */
export function formatByteCount(byteCount: number): string {
  const kilobyteCount = Math.ceil(byteCount / BYTES_PER_KILOBYTE);
  if (kilobyteCount < 1_000) return `${kilobyteCount} KB`;
  return `${formatDecimal(Math.ceil(kilobyteCount / 100) / 10, 'en-US')} MB`;
}
