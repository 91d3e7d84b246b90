import { screen } from '@testing-library/react-native';

import {
  OFFLINE_MESSAGE,
  openProfileMenuItem,
  renderAppWithUnsyncedBio,
} from '../support/accountScreens';
import { fillField, pressButton, pressDialogButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { serverHttp } from '../support/testServer';

async function openSettings(seed) {
  const app = await renderApp(seed);
  await openProfileMenuItem('Settings');
  return app;
}

async function submitDeletion() {
  await pressButton('Delete account');
  await fillField('Type DELETE to confirm', 'DELETE');
  await pressDialogButton('Delete');
}

describe('Settings', () => {
  it('shows the app version', async () => {
    await openSettings({ services: { getAppVersion: () => '4.2.0' } });

    expect(screen.getByText('Doorfolio version 4.2.0')).toBeOnTheScreen();
  });

  it('returns to Sign in after signing out', async () => {
    await openSettings();

    await pressButton('Sign out');
    await pressDialogButton('Sign out');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('counts the unsynced changes that signing out would lose', async () => {
    await renderAppWithUnsyncedBio();
    await pressButton('Settings');

    await pressButton('Sign out');

    expect(screen.getByText('1 change has not synced and will be lost.')).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  it('is disabled until DELETE is typed in full', async () => {
    await openSettings();
    await pressButton('Delete account');

    await fillField('Type DELETE to confirm', 'DELET');

    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  });

  it('signs out and hides the public profile at once', async () => {
    const { account } = await openSettings();

    await submitDeletion();

    await screen.findByRole('button', { name: 'Sign in' });
    expect((await serverHttp.get(account.agent.publicUrl)).status).toBe(404);
  });

  it('needs a connection', async () => {
    const app = await openSettings();
    await app.goOffline();

    await submitDeletion();

    expect(await screen.findByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  });
});
