import { changeLanguage } from 'i18next';

import { createDirectApi } from '../../tests/support/accounts';
import { holdResponses, startMemoryServer } from '../../tests/support/faultServers';
import { getErrorMessage } from './requestError';

let server, api;

beforeEach(async () => {
  server = await startMemoryServer();
  api = createDirectApi(undefined, server.url);
});

afterEach(async () => {
  jest.useRealTimers();
  await changeLanguage('en');
});

/** Answers one request `delayMs` after it was sent. */
async function requestWithDelay(delayMs) {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const releaseResponses = holdResponses(server);
  const request = api.listPlanLimits();
  await server.waitForDelayedRequest();
  jest.advanceTimersByTime(delayMs);
  releaseResponses();
  return request;
}

it('accepts an answer that takes just under 15 seconds', async () => {
  await expect(requestWithDelay(14_999)).resolves.toMatchObject({ status: 200 });
});

it('times out after 15 seconds', async () => {
  await expect(requestWithDelay(15_000)).rejects.toMatchObject({
    status: null,
    code: 'no_response',
  });
});

it("asks for messages in the app's language", async () => {
  await changeLanguage('pt-BR');

  await api.listPlanLimits();

  expect(server.exchanges[0].request.headers['accept-language']).toBe('pt-BR');
});

it("rejects with the server's message and field errors", async () => {
  const body = { code: 'invalid_input', message: 'Check it.', fieldErrors: { name: 'Required.' } };
  server.switches = { reply: { status: 422, body } };

  await expect(api.listPlanLimits()).rejects.toMatchObject({ status: 422, ...body });
});

it("rejects a captive portal's page", async () => {
  server.switches = { reply: { status: 200, body: '<h1>Hotel Wi-Fi</h1>' } };

  await expect(api.listPlanLimits()).rejects.toMatchObject({ code: 'unexpected_response' });
});

it('hides the technical message of an exception', () => {
  expect(getErrorMessage(new Error('SQLITE_FULL'))).toBe('Something went wrong. Try again.');
});
