import { PRESETS, TYPICAL_DATA } from '@/dev/sampleData/typicalData';
import { clickButtons } from '@/test/e2e/support/interactions';

import { captureStates, SMALL_PHONE_WITH_LONG_DATA } from './captureStates';

const LIST = { data: TYPICAL_DATA, route: '/presets' };
const FORM = { data: TYPICAL_DATA, route: `/presets/${PRESETS.waterHeater.id}` };

captureStates('presets', [
  { name: 'empty', route: '/presets' },
  { name: 'filled', ...LIST },
  { name: 'no match', ...LIST, steps: (page) => page.getByRole('searchbox').fill('roof') },
  { name: 'form', ...FORM },
  { name: 'invalid fields', route: '/presets/new', steps: (page) => clickButtons(page, 'Save') },
  { name: 'delete confirmation', ...FORM, steps: (page) => clickButtons(page, 'Delete') },
  { name: 'small phone', ...SMALL_PHONE_WITH_LONG_DATA, route: '/presets' },
]);
