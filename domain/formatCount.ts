import { formatDecimal } from './decimal';

/** Returns `1 client` or `1,200 clients`. `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${formatDecimal(count, 'en-US')} ${noun}${count === 1 ? '' : 's'}`;
}
