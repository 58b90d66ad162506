import {
  addBreadcrumb,
  flush,
  getClient,
  getCurrentScope,
  setExtra,
  setUser,
} from '@sentry/react-native';

import { createSentryCrashReporter } from './sentry-crash-reporter';

// Sentry starts an interval on import, which would keep the Jest process alive.
jest.mock('@sentry/react-native', () => {
  jest.useFakeTimers({ advanceTimers: true });
  return jest.requireActual('@sentry/react-native');
});

const DSN = 'https://key@sentry.invalid/1';
const MARKER = 'JournalMarker';
const NUMERIC_MARKER = '987654321';
const MULTI_LINE_MESSAGE = [
  `Could not save ${MARKER}`,
  `at ${MARKER}`,
  `    at ${MARKER} (${MARKER}.js:${NUMERIC_MARKER}:07)`,
  `${MARKER}@https://${MARKER}.invalid/${MARKER}.js:1:${NUMERIC_MARKER}`,
].join('\n');

// Sentry passes an uncaught error on to the handler that it replaces.
ErrorUtils.setGlobalHandler(() => undefined);

function createRecordingReporter(dsn = DSN) {
  const send = jest.fn(async () => ({}));
  const reporter = createSentryCrashReporter(dsn, () => ({ send, flush: async () => true }));
  async function readEnvelopes() {
    await flush();
    return send.mock.calls.map(([envelope]) => envelope);
  }
  return { ...reporter, send, readEnvelopes };
}

function getEvent(envelope) {
  const [, [[, event]]] = envelope;
  return JSON.parse(JSON.stringify(event));
}

function expectOneEnvelopeWithoutMarkers(envelopes) {
  expect(envelopes).toHaveLength(1);
  expect(JSON.stringify(envelopes)).not.toContain(MARKER);
  expect(JSON.stringify(envelopes)).not.toContain(NUMERIC_MARKER);
}

afterEach(() => getCurrentScope().setClient(undefined));

test('without a DSN no client is created', () => {
  createRecordingReporter(null).reportError(new Error('Render failed'));

  expect(getClient()).toBeUndefined();
});

test('text in a reported multi-line error is absent from the envelope', async () => {
  const reporter = createRecordingReporter();
  reporter.reportError(new Error(MULTI_LINE_MESSAGE, { cause: new Error(MARKER) }));

  expectOneEnvelopeWithoutMarkers(await reporter.readEnvelopes());
});

test.each([
  ['multi-line error', new Error(MULTI_LINE_MESSAGE)],
  ['error name', Object.assign(new Error(), { name: MARKER })],
  ['string', MULTI_LINE_MESSAGE],
  ['object', { [MARKER]: MARKER }],
])('text in an uncaught %s is absent from the envelope', async (_description, thrownValue) => {
  const reporter = createRecordingReporter();
  await ErrorUtils.getGlobalHandler()(thrownValue, true);

  expectOneEnvelopeWithoutMarkers(await reporter.readEnvelopes());
});

test('an event has only the allowlisted fields', async () => {
  const reporter = createRecordingReporter();
  setUser({ username: MARKER });
  setExtra('outcome', MARKER);
  addBreadcrumb({ message: MARKER });
  reporter.reportError(new Error('Render failed'));
  const [envelope] = await reporter.readEnvelopes();

  expect(Object.keys(getEvent(envelope)).sort()).toEqual([
    'contexts',
    'environment',
    'event_id',
    'exception',
    'level',
    'platform',
    'release',
    'sdk',
    'timestamp',
  ]);
});

test('an event keeps the error type and the code positions', async () => {
  const reporter = createRecordingReporter();
  reporter.reportError(new TypeError(MULTI_LINE_MESSAGE));
  const [envelope] = await reporter.readEnvelopes();
  const [{ type, stacktrace }] = getEvent(envelope).exception.values;

  expect(type).toBe('TypeError');
  expect(stacktrace.frames.at(-1)).toEqual({
    filename: expect.stringMatching(/^app:\/\/\/.*bundle$/),
    lineno: expect.any(Number),
    colno: expect.any(Number),
  });
});

test('an event tells Sentry not to infer the IP address', async () => {
  const reporter = createRecordingReporter();
  reporter.reportError(new Error('Render failed'));
  const [envelope] = await reporter.readEnvelopes();

  expect(getEvent(envelope).sdk.settings).toEqual({ infer_ip: 'never' });
});

test('an event that cannot be sent is not sent again', async () => {
  const reporter = createRecordingReporter();
  reporter.send.mockRejectedValueOnce(new Error('Network request failed'));
  reporter.reportError(new TypeError());
  await flush();
  reporter.reportError(new RangeError());
  const events = (await reporter.readEnvelopes()).map(getEvent);

  expect(events.map(({ exception }) => exception.values[0].type)).toEqual([
    'TypeError',
    'RangeError',
  ]);
});
