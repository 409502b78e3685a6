import { createRecordId } from './record';

export type LogoMimeType = 'image/png' | 'image/jpeg';

/** Identifies the format by its file signature, which has a fixed Base64 encoding. */
export function detectLogoMimeType(logoBase64: string): LogoMimeType | null {
  if (logoBase64.startsWith('iVBORw0KGgo')) return 'image/png';
  if (logoBase64.startsWith('/9j/')) return 'image/jpeg';
  return null;
}

/** Each logo gets a new file, so the previous one stays intact until the profile commits. */
export function createLogoFileName(): string {
  return `logo-${createRecordId()}`;
}
