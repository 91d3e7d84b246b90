import { SYNC_URL_PATTERN } from '../requestRouting';
import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  { name: 'auth-sign-in', account: 'signedOut' },
  {
    name: 'auth-wrong-password',
    account: 'signedOut',
    async run({ page, t, fillField, pressButton }) {
      await fillField(t('auth:fields.email'), 'nobody@example.com');
      await fillField(t('auth:fields.password'), 'wrong-password');
      await pressButton(t('auth:signIn.submit'));
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'auth-sign-up',
    account: 'signedOut',
    async run({ page, t, fillField, pressButton }) {
      await pressButton(t('auth:signIn.signUp'));
      await fillField(t('auth:fields.name'), 'João Conceição');
      await page.getByText(t('auth:slug.available')).waitFor();
    },
  },
  {
    name: 'auth-sign-up-errors',
    account: 'signedOut',
    async run({ t, pressButton }) {
      await pressButton(t('auth:signIn.signUp'));
      await pressButton(t('auth:signUp.submit'));
    },
  },
  {
    name: 'auth-recovery',
    account: 'signedOut',
    run: ({ t, pressButton }) => pressButton(t('auth:signIn.forgotPassword')),
  },
  {
    name: 'auth-reset',
    account: 'signedOut',
    async run({ page, t, fillField, pressButton }) {
      await fillField(t('auth:fields.email'), 'joao@example.com');
      await pressButton(t('auth:signIn.forgotPassword'));
      await pressButton(t('auth:recovery.submit'));
      await page.getByText(t('auth:recovery.sent')).waitFor();
    },
  },
  {
    name: 'auth-session-expired',
    async run({ page, t, setNetwork }) {
      const json = { code: 'unauthorized', message: '', fieldErrors: {} };
      await setNetwork('offline');
      await page.route(SYNC_URL_PATTERN, (route) => route.fulfill({ status: 401, json }));
      await setNetwork('online');
      await page.getByText(t('auth:expired.message')).waitFor();
    },
  },
];
