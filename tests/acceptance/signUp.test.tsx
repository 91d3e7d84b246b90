import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';

import { createAccount } from '../support/accounts';
import { OFFLINE_MESSAGE } from '../support/accountScreens';
import { startServerProxy } from '../support/faultServers';
import { fillField, pressButton } from '../support/interactions';
import { renderSignedOutApp } from '../support/renderApp';

async function openSignUp(options) {
  const app = await renderSignedOutApp(options);
  await pressButton('Sign up');
  return app;
}

function createUnusedSlug() {
  return `new-${randomUUID()}`;
}

async function submitSignUp({
  slug = createUnusedSlug(),
  email = `${randomUUID()}@example.com`,
  password = 'correct-horse-9',
} = {}) {
  await fillField('Name', 'João Conceição');
  await fillField('E-mail', email);
  await fillField('Password', password);
  await fillField('Your link', slug);
  await pressButton('Create account');
}

describe('Sign up', () => {
  it('acceptance check 1: a new account opens an empty Home', async () => {
    await openSignUp();

    await submitSignUp();

    expect(await screen.findByText('No active properties yet')).toBeOnTheScreen();
  });

  it('rejects a password of seven characters', async () => {
    await openSignUp();

    await submitSignUp({ password: '1234567' });

    expect(await screen.findByRole('alert')).toHaveTextContent('Use at least 8 characters.');
  });

  it('rejects an e-mail that already has an account', async () => {
    const { email } = await createAccount();
    await openSignUp();

    await submitSignUp({ email });

    expect(
      await screen.findByText('An account with this e-mail already exists.')
    ).toBeOnTheScreen();
  });

  it('keeps what was typed when the phone is offline', async () => {
    const app = await openSignUp();
    await app.goOffline();

    await submitSignUp({ email: 'joao@example.com' });

    expect(await screen.findByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('joao@example.com');
  });
});

describe('the slug field', () => {
  it('previews the link of a slug suggested from the name', async () => {
    await openSignUp();

    await fillField('Name', 'João Conceição');

    expect(await screen.findByText(/\/@joao-conceicao$/)).toBeOnTheScreen();
  });

  it('keeps a typed slug when the name changes', async () => {
    await openSignUp();
    await fillField('Your link', 'casas-bh');
    await fireEvent(screen.getByLabelText('Your link'), 'blur');

    await fillField('Name', 'João Conceição');

    expect(screen.getByLabelText('Your link')).toHaveDisplayValue('casas-bh');
  });

  it('reports a free slug while typing', async () => {
    await openSignUp();

    await fillField('Your link', createUnusedSlug());

    expect(await screen.findByText('This link is available.')).toBeOnTheScreen();
  });

  it('reports a taken slug while typing, whatever its case', async () => {
    const { agent } = await createAccount();
    await openSignUp();

    await fillField('Your link', agent.slug.toUpperCase());

    expect(await screen.findByText('This link is already taken.')).toBeOnTheScreen();
  });

  it('checks the next slug after a request got no answer', async () => {
    const proxy = await startServerProxy();
    await openSignUp({ services: { apiBaseUrl: proxy.url } });
    proxy.switches = { isOffline: true };
    await fillField('Your link', createUnusedSlug());
    await screen.findByText('Connect to the internet to check this link.');

    proxy.switches = {};
    await fillField('Your link', createUnusedSlug());

    expect(await screen.findByText('This link is available.')).toBeOnTheScreen();
  });

  it('says that the check needs a connection', async () => {
    const app = await openSignUp();
    await app.goOffline();

    await fillField('Your link', 'casas-bh');

    expect(
      await screen.findByText('Connect to the internet to check this link.')
    ).toBeOnTheScreen();
  });
});
