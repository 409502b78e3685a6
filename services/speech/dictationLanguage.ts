import type { DeviceLocale } from '@/domain/region';

/** The variants of English that both Apple and Google recognize. */
const ENGLISH_VARIANTS = new Set(
  'AU CA GB IE IN NZ PH SG US ZA'.split(' ').map((regionCode) => `en-${regionCode}`),
);

/** Always English, which is the only language that the parser reads. */
export function getDictationLanguage({ regionCode, languageTag }: DeviceLocale): string {
  return [`en-${regionCode}`, languageTag].find((tag) => ENGLISH_VARIANTS.has(tag)) ?? 'en-US';
}

/** The language and the region are separate settings, so both have to match. */
export function isDeviceLanguage(language: string, device: DeviceLocale): boolean {
  return language === device.languageTag && language.endsWith(`-${device.regionCode}`);
}
