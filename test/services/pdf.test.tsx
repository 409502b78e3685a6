import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import uniqueId from 'lodash/uniqueId';
import { Platform } from 'react-native';

import { createPdfService, RENDER_TIMEOUT_MS } from '@/services/pdf/createPdfService';
import type { PrintJob } from '@/services/pdf/PdfService';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

const JOB: PrintJob = {
  html: '<!doctype html><html><head></head><body>Total $215.00</body></html>',
  paperSize: 'letter',
  fileName: 'Invoice INV-0042 Maple Street Cafe.pdf',
};

function getPrintOptions() {
  return jest.mocked(printToFileAsync).mock.calls[0][0];
}

function mockPendingRender() {
  jest.mocked(printToFileAsync).mockReturnValueOnce(new Promise(() => {}));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(printAsync).mockReset();
  jest
    .mocked(printToFileAsync)
    .mockReset()
    .mockImplementation(async ({ html }) => {
      const file = new File(Paths.cache, 'Print', `${uniqueId()}.pdf`);
      file.create({ intermediates: true });
      file.write(html);
      return { uri: file.uri, numberOfPages: 1 };
    });
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

describe('createPdf', () => {
  it('names the file after the job', async () => {
    const uri = await createPdfService().createPdf(JOB);
    expect(new File(uri)).toMatchObject({ name: JOB.fileName, exists: true });
  });

  it('replaces an earlier PDF with the same name', async () => {
    const pdf = createPdfService();
    await pdf.createPdf(JOB);
    const uri = await pdf.createPdf({ ...JOB, html: JOB.html.replace('215', '300') });
    expect(await new File(uri).text()).toContain('Total $300.00');
  });

  it.each([
    ['letter', { width: 612, height: 792 }],
    ['a4', { width: 595, height: 842 }],
  ] as const)('passes the dimensions of %s', async (paperSize, expectedSize) => {
    await createPdfService().createPdf({ ...JOB, paperSize });
    expect(getPrintOptions()).toMatchObject(expectedSize);
  });

  it('sets the margins once, in the way that the platform supports', async () => {
    await createPdfService().createPdf(JOB);
    const { width, height, ...layoutOptions } = getPrintOptions();
    expect(layoutOptions).toEqual(
      Platform.select({
        ios: { html: JOB.html, margins: { top: 42, right: 42, bottom: 42, left: 42 } },
        android: { html: expect.stringMatching(/@page \{.*margin: 42pt/), textZoom: 100 },
      }),
    );
  });

  it('rejects when rendering fails', async () => {
    jest.mocked(printToFileAsync).mockRejectedValueOnce(new Error('render failed'));
    await expect(createPdfService().createPdf(JOB)).rejects.toThrow('render failed');
  });

  it('renders one job at a time', async () => {
    mockPendingRender();
    const pdf = createPdfService();
    void pdf.createPdf(JOB);
    void pdf.createPdf(JOB);
    await jest.advanceTimersByTimeAsync(RENDER_TIMEOUT_MS - 1);
    expect(printToFileAsync).toHaveBeenCalledTimes(1);
  });

  it('times out a render that hangs, and continues with the next job', async () => {
    mockPendingRender();
    const pdf = createPdfService();
    const results = Promise.allSettled([pdf.createPdf(JOB), pdf.createPdf(JOB)]);
    await jest.advanceTimersByTimeAsync(RENDER_TIMEOUT_MS);
    expect(await results).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled' }]);
  });
});

describe('printPdf', () => {
  it('prints the same file that is shared', async () => {
    const pdf = createPdfService();
    await pdf.printPdf(JOB);
    expect(printAsync).toHaveBeenCalledWith({ uri: await pdf.createPdf(JOB) });
  });

  it('resolves when the user closes the dialog', async () => {
    const error = Object.assign(new Error('did not complete'), { code: 'ERR_PRINT_INCOMPLETE' });
    jest.mocked(printAsync).mockRejectedValue(error);
    await expect(createPdfService().printPdf(JOB)).resolves.toBeUndefined();
  });

  it('rejects when the print job fails', async () => {
    const error = Object.assign(new Error('no printer'), { code: 'ERR_PRINTING_JOB_FAILED' });
    jest.mocked(printAsync).mockRejectedValue(error);
    await expect(createPdfService().printPdf(JOB)).rejects.toBe(error);
  });
});
