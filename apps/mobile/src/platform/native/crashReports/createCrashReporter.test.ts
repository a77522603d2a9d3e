// These tests run the real Sentry SDK, without its native module, and record what it sends.
import * as Sentry from '@sentry/react-native';

import { createCrashReporter } from './createCrashReporter';

const DSN = 'https://key@sentry.example/1';

const reactNativeErrorHandler = jest.fn();
let requests;

function createReporter(dsn = DSN) {
  return createCrashReporter({ dsn, appVersion: '1.2.3' });
}

function createEnabledReporter() {
  const reporter = createReporter();
  reporter.setEnabled(true);

  return reporter;
}

async function readSentEvents() {
  // The global error handler builds its event asynchronously, before the SDK can flush it.
  await new Promise((resolve) => setTimeout(resolve));
  await Sentry.flush();

  return requests.map(({ body }) => JSON.parse(body.split('\n').at(-1)));
}

function throwUncaught(error) {
  ErrorUtils.getGlobalHandler()(error, true);
}

beforeAll(() => ErrorUtils.setGlobalHandler(reactNativeErrorHandler));

beforeEach(() => {
  requests = [];
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, request) => {
    requests.push({ url, ...request });
    return new Response(null, { status: 200 });
  });
});

afterEach(() => {
  jest.restoreAllMocks();
  reactNativeErrorHandler.mockClear();
  Sentry.getCurrentScope().setClient(undefined);
  Sentry.getIsolationScope().clear();
});

describe('without consent', () => {
  it('does not start Sentry', () => {
    createReporter().setEnabled(false);

    expect(Sentry.getClient()).toBeUndefined();
  });

  it('does not send an earlier error once consent is given', async () => {
    const { reportError, setEnabled } = createReporter();
    reportError(new Error('Before consent'));

    setEnabled(true);

    expect(await readSentEvents()).toEqual([]);
  });
});

describe('with consent', () => {
  it('sends a reported error with its stack and release', async () => {
    const { reportError } = createEnabledReporter();

    reportError(new TypeError("Cannot read property 'hours' of undefined"));

    const [event] = await readSentEvents();
    expect(event.release).toBe('app.smultron@1.2.3');
    expect(event.exception.values[0].value).toBe("Cannot read property 'hours' of undefined");
    expect(event.exception.values[0].stacktrace.frames).not.toHaveLength(0);
  });

  it('sends an uncaught error as fatal', async () => {
    createEnabledReporter();

    throwUncaught(new Error('Uncaught'));

    expect(await readSentEvents()).toMatchObject([{ level: 'fatal' }]);
  });

  it('sends nothing until an error occurs', async () => {
    createEnabledReporter();

    expect(await readSentEvents()).toEqual([]);
  });

  it('starts Sentry only once', () => {
    const { setEnabled } = createEnabledReporter();
    const client = Sentry.getClient();

    [true, false, false, true].forEach((isEnabled) => setEnabled(isEnabled));

    expect(Sentry.getClient()).toBe(client);
  });

  it('does not start Sentry without a DSN', () => {
    createReporter('').setEnabled(true);

    expect(Sentry.getClient()).toBeUndefined();
  });

  it('drops a report that could not be delivered', async () => {
    const { reportError } = createEnabledReporter();
    fetch.mockRejectedValueOnce(new TypeError('Network request failed'));
    reportError(new RangeError('Offline'));
    await readSentEvents();

    reportError(new RangeError('Online'));

    expect(await readSentEvents()).toMatchObject([
      { exception: { values: [{ value: 'Online' }] } },
    ]);
  });
});

describe('personal data', () => {
  const PERSONAL_DATA = /anna|57\.63|18\.29|Visby|secret-code/;

  it.each([
    ['a free-text message', new Error('No town matches Visby')],
    ['an email address', new TypeError('Invalid recipient anna@example.com')],
    ['a coordinate', new RangeError('Position 57.6348,18.2948 is out of bounds')],
    ['a sign-in link', new TypeError('Invalid URL: smultron://auth?code=secret-code')],
    ['a query', new TypeError('GET /towns?q=Old Visby failed')],
    ['a message that resembles a stack', new Error('Failed\nanna@https://example.com/?q=Visby')],
    ['a thrown object', { email: 'anna@example.com', lat: 57.6348 }],
    ['a thrown string', 'Visby'],
  ])('is removed from %s', async (_description, error) => {
    createEnabledReporter().reportError(error);

    expect(await readSentEvents()).toHaveLength(1);
    expect(requests[0].body).not.toMatch(PERSONAL_DATA);
  });

  it("is not taken from Sentry's scope", async () => {
    const { reportError } = createEnabledReporter();
    Sentry.setUser({ email: 'anna@example.com' });
    Sentry.setContext('position', { lat: 57.6348 });
    Sentry.addBreadcrumb({ message: 'GET /towns?q=Visby' });

    reportError(new Error('Failed'));

    expect(await readSentEvents()).toHaveLength(1);
    expect(requests[0].body).not.toMatch(PERSONAL_DATA);
  });
});

describe('after withdrawal', () => {
  it('sends neither reported nor uncaught errors', async () => {
    const { reportError, setEnabled } = createEnabledReporter();
    setEnabled(false);

    reportError(new Error('Reported'));
    throwUncaught(new Error('Uncaught'));

    expect(await readSentEvents()).toEqual([]);
  });

  it("still passes an uncaught error to React Native's handler", async () => {
    createEnabledReporter().setEnabled(false);

    throwUncaught(new Error('Uncaught'));
    await readSentEvents();

    expect(reactNativeErrorHandler).toHaveBeenCalled();
  });

  it('drops an error that Sentry was still processing', async () => {
    const { setEnabled } = createEnabledReporter();
    throwUncaught(new Error('Uncaught'));

    setEnabled(false);

    expect(await readSentEvents()).toEqual([]);
  });

  it('blocks envelopes that bypass beforeSend', async () => {
    createEnabledReporter().setEnabled(false);

    Sentry.captureFeedback({ message: 'Feedback' });

    expect(await readSentEvents()).toEqual([]);
  });

  it('aborts a request in flight', async () => {
    const { reportError, setEnabled } = createEnabledReporter();
    const requestSignal = new Promise((resolve) => {
      fetch.mockImplementationOnce((_url, { signal }) => {
        resolve(signal);
        return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
      });
    });
    reportError(new Error('Slow'));
    const signal = await requestSignal;

    setEnabled(false);

    expect(signal.aborted).toBe(true);
  });

  it('sends only new errors when consent returns', async () => {
    const { reportError, setEnabled } = createEnabledReporter();
    setEnabled(false);
    throwUncaught(new RangeError('Withdrawn'));
    await readSentEvents();

    setEnabled(true);
    reportError(new RangeError('New'));

    expect(await readSentEvents()).toMatchObject([{ exception: { values: [{ value: 'New' }] } }]);
  });
});
