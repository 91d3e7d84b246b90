import Bugsnag from '@bugsnag/expo';
import { waitFor } from '@testing-library/react-native';

import { createBugsnagConfig, createBugsnagReporter, startCrashReporter } from './crashReporter';

const API_KEY = '0'.repeat(32);
const AGENT_ID = '6f1c2a9e-3b7d-4c58-9e21-0a4b5c6d7e8f';
const LOOPBACK_URL = 'http://127.0.0.1/bugsnag';
const mockDeviceId = 'cjld2cjxh0000qzrmn831i7rn';

jest.mock('expo-secure-store', () => ({ getItem: () => mockDeviceId }));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock')
);

/** Runs the real Bugsnag client, with a mock in place of `fetch`. */
async function createReporter() {
  const fetchMock = jest.fn().mockResolvedValue({ ok: true, text: () => '' });
  global.fetch = fetchMock;
  const client = Bugsnag.createClient({
    ...createBugsnagConfig(API_KEY),
    endpoints: { notify: LOOPBACK_URL, sessions: LOOPBACK_URL },
    logger: null,
  });
  // Bugsnag queues events until NetInfo's first promise resolves.
  await Promise.resolve();

  async function readPayload(): Promise<string> {
    await waitFor(() => expect(fetchMock).toHaveBeenCalled());
    return fetchMock.mock.calls[0][1].body;
  }
  const readEvent = async () => JSON.parse(await readPayload()).events[0];

  return { reporter: createBugsnagReporter(client), fetchMock, readPayload, readEvent };
}

it('sends a handled error with the agent id as the only user data', async () => {
  const { reporter, readEvent } = await createReporter();
  reporter.setAgentId(AGENT_ID);

  reporter.reportError(new Error('Network Error'));

  const event = await readEvent();
  expect(event.exceptions[0].message).toBe('Network Error');
  expect(event.user).toEqual({ id: AGENT_ID });
});

it('sends no user after sign-out', async () => {
  const { reporter, readEvent } = await createReporter();
  reporter.setAgentId(AGENT_ID);
  reporter.setAgentId(null);

  reporter.reportError(new Error('Network Error'));

  expect((await readEvent()).user).toEqual({});
});

it('sends no device id', async () => {
  const { reporter, readPayload } = await createReporter();

  reporter.reportError(new Error('Network Error'));

  expect(await readPayload()).not.toContain(mockDeviceId);
});

it('sends no breadcrumbs, request or session', async () => {
  const { reporter, readEvent, fetchMock } = await createReporter();

  reporter.reportError(new Error('Network Error'));

  const { breadcrumbs, request, session } = await readEvent();
  expect({ breadcrumbs, request, session }).toEqual({ breadcrumbs: [], request: {} });
  expect(fetchMock).toHaveBeenCalledTimes(1);
});

it('sends none of the properties attached to an error', async () => {
  const { reporter, readPayload } = await createReporter();
  const requestConfig = { headers: { Authorization: 'Bearer secret-token' } };

  reporter.reportError(Object.assign(new Error('Network Error'), { config: requestConfig }));

  expect(await readPayload()).not.toContain('secret-token');
});

it.each([
  ['Unable to open URL: tel:+5531988887777', 'Unable to open URL: [url]'],
  ['Unable to open URL: https://wa.me/5531988887777?text=Hi', 'Unable to open URL: [url]'],
  ['Invalid value joao@example.com', 'Invalid value [email]'],
  ['Invalid value (31) 98888-7777', 'Invalid value [number]'],
])('redacts the message "%s"', async (message, expectedMessage) => {
  const { reporter, readEvent } = await createReporter();

  reporter.reportError(new Error(message));

  expect((await readEvent()).exceptions[0].message).toBe(expectedMessage);
});

it('does not start Bugsnag without an API key', () => {
  startCrashReporter(null).reportError(new Error('Network Error'));

  expect(Bugsnag.isStarted()).toBe(false);
});
