import { randomUUID } from 'node:crypto';
import i18next from 'i18next';
import type { APIRequestContext, Page } from 'playwright-core';

import type { SessionResponse } from '../../services/api/generated';

export interface Credentials {
  email: string;
  password: string;
}

/** The login that the server's dev entry seeds. */
const DEMO_CREDENTIALS: Credentials = {
  email: 'demo@doorfolio.example',
  password: 'doorfolio-demo',
};

export async function createSession(
  api: APIRequestContext,
  credentials: Credentials
): Promise<SessionResponse> {
  const response = await api.post('/auth/login', { data: credentials, failOnStatusCode: true });
  return response.json();
}

/** Sets the demo agent's language to that of this run. */
export async function prepareDemoAccount(api: APIRequestContext): Promise<Credentials> {
  const { token } = await createSession(api, DEMO_CREDENTIALS);
  await api.patch('/agent', {
    data: { locale: i18next.language },
    headers: { Authorization: `Bearer ${token}` },
    failOnStatusCode: true,
  });
  return DEMO_CREDENTIALS;
}

export async function createEmptyAccount(api: APIRequestContext): Promise<Credentials> {
  const slug = `ana-souza-${randomUUID().slice(0, 6)}`;
  const credentials = { email: `${slug}@example.com`, password: randomUUID() };
  const region = { locale: i18next.language, countryCode: 'BR', currency: 'BRL' };
  await api.post('/auth/signup', {
    data: { name: 'Ana Souza', slug, ...credentials, ...region },
    failOnStatusCode: true,
  });
  return credentials;
}

export async function signIn(page: Page, { email, password }: Credentials): Promise<void> {
  await page.getByRole('textbox').first().fill(email);
  await page.locator('input[type=password]').fill(password);
  await page.keyboard.press('Enter');
  await page.getByTestId('tab-Home').waitFor();
}
