import { screen, waitFor } from '@testing-library/react-native';

import {
  openProfileMenuItem,
  renderAppWithUnsyncedBio,
  submitSignIn,
} from '../support/accountScreens';
import { fillField, pressButton, pressDialogButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { serverHttp } from '../support/testServer';

async function expireSession(app) {
  await app.account.api.signOut();
  await app.goOnline();
  await screen.findByRole('button', { name: 'Sign in' });
}

describe('an expired session', () => {
  it('asks for sign-in and counts the waiting changes', async () => {
    const app = await renderAppWithUnsyncedBio();

    await expireSession(app);

    expect(
      screen.getByText(/Sign in again to sync 1 change saved on this phone/)
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(app.account.email);
  });

  it('sends the waiting changes after sign-in', async () => {
    const app = await renderAppWithUnsyncedBio();
    await expireSession(app);

    await submitSignIn(app.account);
    await screen.findByTestId('tab-Home');
    await app.sync();

    const { data: profilePage } = await serverHttp.get(app.account.agent.publicUrl);
    expect(profilePage).toContain('Homes in Savassi');
  });

  it('can be ended from Sign in', async () => {
    await expireSession(await renderAppWithUnsyncedBio());

    await pressButton('Sign out instead');
    await pressDialogButton('Sign out');

    await waitFor(() => expect(screen.queryByText(/Your session has ended/)).not.toBeOnTheScreen());
  });
});

describe('a session that expires under a changed form', () => {
  async function expireSessionWhileTyping() {
    const app = await renderApp();
    await openProfileMenuItem('Edit profile');
    await fillField('Bio', 'Homes in Savassi');
    await app.account.api.signOut();
    await app.sync();
    return app;
  }

  it('keeps the form open', async () => {
    await expireSessionWhileTyping();

    expect(screen.getByLabelText('Bio')).toHaveDisplayValue('Homes in Savassi');
  });

  it('asks for sign-in once the form is saved', async () => {
    const app = await expireSessionWhileTyping();

    await pressButton('Save');
    await screen.findByText('Profile saved');
    await app.sync();

    expect(await screen.findByText(/Sign in again to sync 1 change/)).toBeOnTheScreen();
  });
});
