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
];
