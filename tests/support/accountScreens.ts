import { screen } from '@testing-library/react-native';

import { fillField, openTab, pressButton } from './interactions';
import { renderApp } from './renderApp';

export const OFFLINE_MESSAGE = "You're offline. Connect to the internet and try again.";

export async function submitSignIn({ email, password }) {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

/** Opens the screen behind a row of the Profile tab's menu. */
export async function openProfileMenuItem(label) {
  await openTab('Profile');
  await pressButton(label);
}

/** Syncs the app, then reads its agent from the server. */
export async function fetchSyncedAgent(app) {
  await app.sync();
  return (await app.account.api.getAgent()).data;
}

export async function renderAppWithUnsyncedBio() {
  const app = await renderApp();
  await app.goOffline();
  await openProfileMenuItem('Edit profile');
  await fillField('Bio', 'Homes in Savassi');
  await pressButton('Save');
  await screen.findByText('Profile saved');
  return app;
}
