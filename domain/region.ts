import { isCurrencyCode } from './currency';

export type PaperSize = 'letter' | 'a4';

export const PAPER_DIMENSIONS_PT: Record<PaperSize, { width: number; height: number }> = {
  letter: { width: 612, height: 792 },
  a4: { width: 595, height: 842 },
};

export const PAGE_MARGIN_PT = 42;

export interface DeviceLocale {
  languageTag: string;
  regionCode: string | null;
  currencyCode: string | null;
}

export interface RegionSettings {
  /** BCP 47 tag for formatting and parsing dates and numbers. */
  locale: string;
  /** The currency that a new business profile starts with. */
  currency: string;
  paperSize: PaperSize;
}

/** The regions that Unicode CLDR lists as using US Letter. */
const LETTER_REGION_CODES = new Set('BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' '));

export function getRegionSettings(deviceLocale: DeviceLocale): RegionSettings {
  const { languageTag, currencyCode } = deviceLocale;
  const [languageCode] = languageTag.split('-');
  // The region is a separate phone setting and can differ from the one in `languageTag`.
  const regionCode = deviceLocale.regionCode ?? 'US';
  return {
    locale: `${languageCode}-${regionCode}`,
    currency: currencyCode && isCurrencyCode(currencyCode) ? currencyCode : 'USD',
    paperSize: LETTER_REGION_CODES.has(regionCode) ? 'letter' : 'a4',
  };
}
