import { screen, waitFor } from '@testing-library/react-native';

import { createAccount } from '../support/accounts';
import { OFFLINE_MESSAGE, submitSignIn } from '../support/accountScreens';
import { fillField, pressButton } from '../support/interactions';
import { renderSignedOutApp } from '../support/renderApp';
import { serverHttp } from '../support/testServer';

const NEUTRAL_MESSAGE = 'If the account exists, a message was sent.';

async function requestRecoveryCode(email) {
  await pressButton('Forgot password?');
  await fillField('E-mail', email);
  await pressButton('Send code');
}

/** Waits until `recipient` has `mailCount` mails, and returns the code in the last one. */
function waitForRecoveryCode(recipient, mailCount = 1) {
  return waitFor(async () => {
    const { data: mails } = await serverHttp.get('/dev/mail', { params: { recipient } });
    expect(mails).toHaveLength(mailCount);
    return mails.at(-1).body.match(/\d{8}/)[0];
  });
}

async function submitNewPassword(code) {
  await fillField('Recovery code', code);
  await fillField('New password', 'a-new-password');
  await pressButton('Change password');
}

describe('Sign in', () => {
  it('accepts an e-mail with capitals and a trailing space', async () => {
    const { email, password } = await createAccount();
    await renderSignedOutApp();

    await submitSignIn({ email: `${email.toUpperCase()} `, password });

    expect(await screen.findByTestId('tab-Home')).toBeSelected();
  });

  it('shows an error for a wrong password', async () => {
    const { email } = await createAccount();
    await renderSignedOutApp();

    await submitSignIn({ email, password: 'wrong-password' });

    expect(await screen.findByRole('alert')).toHaveTextContent('Wrong e-mail or password.');
  });

  it('shows an error when the phone is offline', async () => {
    const app = await renderSignedOutApp();
    await app.goOffline();

    await submitSignIn({ email: 'ana@example.com', password: 'any-password' });

    expect(await screen.findByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  });

  it('masks the password until Show password is pressed', async () => {
    await renderSignedOutApp();
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  it("uses the device's language", async () => {
    await renderSignedOutApp({ services: { getDeviceRegion: () => ({ locale: 'es-MX' }) } });

    expect(await screen.findByRole('button', { name: 'Iniciar sesión' })).toBeOnTheScreen();
  });
});

describe('Forgot password', () => {
  it('acceptance check 12: an unknown e-mail gets the neutral message', async () => {
    await renderSignedOutApp();

    await requestRecoveryCode('nobody@example.com');

    expect(await screen.findByText(NEUTRAL_MESSAGE)).toBeOnTheScreen();
  });

  it('shows the same neutral message for a known e-mail', async () => {
    const { email } = await createAccount();
    await renderSignedOutApp();

    await requestRecoveryCode(email);

    expect(await screen.findByText(NEUTRAL_MESSAGE)).toBeOnTheScreen();
  });

  it('signs in after the mailed code sets a new password', async () => {
    const { email } = await createAccount();
    await renderSignedOutApp();
    await requestRecoveryCode(email);

    await submitNewPassword(await waitForRecoveryCode(email));

    expect(await screen.findByTestId('tab-Home')).toBeSelected();
  });

  it('shows an error for a wrong code', async () => {
    await renderSignedOutApp();
    await requestRecoveryCode('nobody@example.com');

    await submitNewPassword('12345678');

    expect(await screen.findByText(/This code is wrong or has expired/)).toBeOnTheScreen();
  });

  it('accepts a code that was sent again', async () => {
    const { email } = await createAccount();
    await renderSignedOutApp();
    await requestRecoveryCode(email);
    await waitForRecoveryCode(email);

    await pressButton('Send a new code');
    await submitNewPassword(await waitForRecoveryCode(email, 2));

    expect(await screen.findByText('Password changed')).toBeOnTheScreen();
  });

  it('accepts a code that was requested before a restart', async () => {
    const { email } = await createAccount();
    const app = await renderSignedOutApp();
    await requestRecoveryCode(email);
    const code = await waitForRecoveryCode(email);
    await app.restart();

    await fillField('E-mail', email);
    await pressButton('Forgot password?');
    await pressButton('I already have a code');
    await submitNewPassword(code);

    expect(await screen.findByText('Password changed')).toBeOnTheScreen();
  });
});
