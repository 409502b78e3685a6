import { TYPICAL_DATA } from '@/dev/sampleData/typicalData';

import { captureStates, SMALL_PHONE_WITH_LONG_DATA } from './captureStates';

const BRANDING = { route: '/branding', plan: 'pro' } as const;

captureStates('branding', [
  { name: 'with a logo', ...BRANDING, data: TYPICAL_DATA },
  { name: 'empty', ...BRANDING },
  {
    name: 'pale color',
    ...BRANDING,
    data: { ...TYPICAL_DATA, profile: { ...TYPICAL_DATA.profile, accentColor: '#FFE066' } },
  },
  {
    name: 'custom color',
    ...BRANDING,
    steps: async (page) => {
      await page.getByRole('radio', { name: 'Custom color' }).click();
      await page.getByLabel('Color code').fill('e4572e');
    },
  },
  { name: 'lapsed', ...BRANDING, plan: 'lapsed' },
  { name: 'small phone', ...SMALL_PHONE_WITH_LONG_DATA, ...BRANDING },
]);
