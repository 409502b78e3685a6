import fc from 'fast-check';

import { buildCrashReport } from '@/privacy/buildCrashReport';
import { createTestServices } from '@/test/support/testServices';

const { device } = createTestServices();
const ANDROID_FRAME = '    at saveDocument (address at index.android.bundle:1:482113)';
const IMITATED_FRAME = '    at DanaSmith (address at index.android.bundle:555:100142)';

/** Builds an error whose stack has the format of Hermes. */
function buildError({ name = 'TypeError', message = 'Dana Smith', frame = ANDROID_FRAME } = {}) {
  return Object.assign(new Error(message), { name, stack: `${name}: ${message}\n${frame}` });
}

function getStackFrames(error: unknown) {
  return buildCrashReport(error, [], device).stackFrames;
}

describe('buildCrashReport', () => {
  it('holds the allowlisted fields and no other property of the error', () => {
    const error = Object.assign(buildError(), { cause: new Error('Dana'), params: ['Dana'] });

    expect(buildCrashReport(error, ['(stack)', 'documents', '[id]'], device)).toEqual({
      errorClass: 'TypeError',
      stackFrames: ['index.android.bundle:1:482113'],
      routePattern: '/documents/[id]',
      appVersion: '1.0.0',
      osName: 'ios',
      osVersion: '18.0',
    });
  });

  it('gives the same report for any message and any unknown class name', () => {
    const textArbitrary = fc
      .array(fc.oneof(fc.string({ unit: 'binary' }), fc.constant(IMITATED_FRAME)))
      .map((lines) => lines.join('\n'));
    const expectedReport = buildCrashReport(buildError({ name: 'Error' }), [], device);

    fc.assert(
      fc.property(textArbitrary, textArbitrary, (name, message) => {
        expect(buildCrashReport(buildError({ name, message }), [], device)).toEqual(expectedReport);
      }),
    );
  });

  it('has no frames when the message was replaced after the stack was captured', () => {
    const error = buildError({ message: `notes\n${IMITATED_FRAME}` });
    error.message = 'query failed';

    expect(getStackFrames(error)).toEqual([]);
  });

  it('leaves out a function name, which user text can determine', () => {
    const frame = '    at Dana Smith (address at index.android.bundle:1:20)';

    expect(getStackFrames(buildError({ frame }))).toEqual(['index.android.bundle:1:20']);
  });

  it('leaves out the iOS container path', () => {
    const frame = '    at run (address at /var/containers/7F3A-11/Saybill.app/main.jsbundle:1:20)';

    expect(getStackFrames(buildError({ frame }))).toEqual(['main.jsbundle:1:20']);
  });

  it.each(['Dana Smith', { name: 'Dana Smith', stack: ANDROID_FRAME }, null])(
    'reports nothing of the thrown value %j',
    (value) => {
      expect(buildCrashReport(value, [], device)).toMatchObject({
        errorClass: 'NonError',
        stackFrames: [],
      });
    },
  );
});
