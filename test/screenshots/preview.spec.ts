import { LONG_DATA, LONG_DOCUMENTS } from '@/dev/sampleData/longData';
import { DOCUMENTS, TYPICAL_DATA } from '@/dev/sampleData/typicalData';

import { captureStates, SMALL_PHONE_WITH_LONG_DATA } from './captureStates';

function getPreviewRoute({ id }) {
  return `/documents/${id}/preview`;
}

const DRAFT_PREVIEW = { data: TYPICAL_DATA, route: getPreviewRoute(DOCUMENTS.draftInvoice) };

captureStates('preview', [
  { name: 'free', ...DRAFT_PREVIEW },
  { name: 'pro', data: TYPICAL_DATA, route: getPreviewRoute(DOCUMENTS.sentInvoice), plan: 'pro' },
  {
    name: 'loading',
    ...DRAFT_PREVIEW,
    plan: 'pro',
    isLoading: true,
    configure: ({ services }) => {
      services.files.readLogo = () => new Promise(() => {});
    },
    steps: (page) => page.getByText('Preparing your PDF').waitFor(),
  },
  {
    name: 'business name',
    ...DRAFT_PREVIEW,
    data: { ...TYPICAL_DATA, profile: { name: '' } },
  },
  {
    name: 'estimate to check',
    data: TYPICAL_DATA,
    route: getPreviewRoute(DOCUMENTS.estimateToCheck),
  },
  { name: 'paid', data: TYPICAL_DATA, route: getPreviewRoute(DOCUMENTS.paidInvoice) },
  { name: 'void', data: TYPICAL_DATA, route: getPreviewRoute(DOCUMENTS.voidInvoice) },
  { name: 'several pages', data: LONG_DATA, route: getPreviewRoute(LONG_DOCUMENTS.overdueInvoice) },
  {
    name: 'render failure',
    ...DRAFT_PREVIEW,
    configure: ({ services }) => {
      services.pdf.createPdf = () => Promise.reject(new Error('render failed'));
    },
    steps: async (page) => {
      await page.getByRole('button', { name: 'Share / Export' }).click();
      await page.getByText('Could not create PDF, try again').waitFor();
    },
  },
  {
    name: 'small phone',
    ...SMALL_PHONE_WITH_LONG_DATA,
    route: getPreviewRoute(LONG_DOCUMENTS.draftInvoice),
  },
]);
