import { Platform } from 'react-native';

// The SDK starts an interval on import, which would keep the Jest worker alive with real timers.
jest.useFakeTimers({ advanceTimers: true });
const Sentry = jest.requireActual('@sentry/react-native');
const { startSentry } = jest.requireActual('../sentry');

test('the request to Sentry holds the error’s type and position, and nothing that identifies anyone', async () => {
  const fetchMock = jest.fn(async () => ({ status: 200, headers: new Map() }));
  globalThis.fetch = fetchMock;
  const captureError = startSentry('http://key@127.0.0.1/1');
  Sentry.setUser({ id: 'installation-id', email: 'morag@example.org', ip_address: '192.0.2.1' });
  Sentry.setContext('device', { name: 'Morag’s iPhone' });
  Sentry.setTag('community', 'testvillage');
  Sentry.addBreadcrumb({ data: { url: '/communities?q=AB36' } });
  const error = new SyntaxError('Unexpected token in "Morag keeps her insulin in the fridge"');
  error.stack = [
    `SyntaxError: ${error.message}`,
    '    at readPlan (/var/containers/Bundle/Application/0A1B2C3D-INSTALLATION/Bellcote.app/main.jsbundle:1:2048)',
    '    at openLink (https://village.example/manage/invitation#secret-token:3:4)',
  ].join('\n');

  captureError(error);
  await Sentry.flush();

  expect(fetchMock).toHaveBeenCalledTimes(1);
  const [, request] = fetchMock.mock.lastCall;
  const [envelopeHeader, , event, ...otherItems] = request.body.split('\n').map((line) => JSON.parse(line));
  expect(Object.keys(envelopeHeader)).toEqual(['event_id', 'sent_at', 'sdk']);
  expect(otherItems).toEqual([]);
  expect(event).toEqual({
    event_id: expect.any(String),
    timestamp: expect.any(Number),
    level: 'error',
    release: expect.stringMatching(/^bellcote@/),
    environment: 'development',
    platform: 'javascript',
    tags: { os: Platform.OS },
    sdk: expect.objectContaining({ settings: { infer_ip: 'never' } }),
    exception: {
      values: [
        {
          type: 'SyntaxError',
          stacktrace: {
            frames: [
              { function: 'openLink', lineno: 3, colno: 4 },
              { filename: 'app:///main.jsbundle', function: 'readPlan', lineno: 1, colno: 2048 },
            ],
          },
        },
      ],
    },
  });
});
