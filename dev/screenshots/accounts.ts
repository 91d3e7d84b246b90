import { randomUUID } from 'node:crypto';
import type { APIRequestContext, Page } from 'playwright-core';

interface Credentials {
  email: string;
  password: string;
}

/** The login that the server's dev entry seeds. */
export const DEMO_CREDENTIALS: Credentials = {
  email: 'demo@doorfolio.example',
  password: 'doorfolio-demo',
};

export async function setDemoLanguage(api: APIRequestContext, language: string): Promise<void> {
  const response = await api.post('/auth/login', {
    data: DEMO_CREDENTIALS,
    failOnStatusCode: true,
  });
  const { token }: { token: string } = await response.json();
  await api.patch('/agent', {
    data: { locale: language },
    headers: { Authorization: `Bearer ${token}` },
    failOnStatusCode: true,
  });
}

export async function createEmptyAccount(
  api: APIRequestContext,
  language: string
): Promise<Credentials> {
  const slug = `ana-souza-${randomUUID().slice(0, 6)}`;
  const credentials = { email: `${slug}@example.com`, password: randomUUID() };
  const region = { locale: language, countryCode: 'BR', currency: 'BRL' };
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
  await page.waitForResponse(/\/sync\b/);
  await page.getByTestId('tab-Home').waitFor();
}
