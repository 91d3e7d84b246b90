import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { createAccount } from '../support/accounts';
import { fetchSyncedAgent, OFFLINE_MESSAGE, openProfileMenuItem } from '../support/accountScreens';
import { fillField, pressButton, pressDialogButton, selectOption } from '../support/interactions';
import { renderApp } from '../support/renderApp';

async function openProfileForm(seed) {
  const app = await renderApp(seed);
  await openProfileMenuItem('Edit profile');
  return app;
}

async function saveProfile() {
  await pressButton('Save');
  await screen.findByText('Profile saved');
}

async function submitSlugChange(slug) {
  await fillField('Your link', slug);
  await pressButton('Save');
  await pressDialogButton('Change link');
}

async function pickSearchResult(fieldLabel, query, optionLabel) {
  await pressButton(fieldLabel);
  await fillField('Search', query);
  await selectOption(optionLabel);
}

/** Delays the next transaction, and returns the function that releases it. */
function holdNextWrite(database) {
  let releaseWrite;
  const release = new Promise((resolve) => (releaseWrite = resolve));
  jest.spyOn(database, 'withTransactionAsync').mockImplementationOnce((task) => release.then(task));
  return releaseWrite;
}

describe('Edit profile', () => {
  it('saves the public details, with the phone in E.164 format', async () => {
    const app = await openProfileForm();

    await fillField('Name', ' Ana Lima ');
    await fillField('Contact phone', '(31) 98888-7777');
    await fillField('Licence number', 'CRECI 12345');
    await saveProfile();

    expect(await fetchSyncedAgent(app)).toMatchObject({
      name: 'Ana Lima',
      phone: '+5531988887777',
      licenceNumber: 'CRECI 12345',
    });
  });

  it('shows an offline edit at once', async () => {
    const app = await openProfileForm();
    await app.goOffline();

    await fillField('Bio', 'Homes in Savassi');
    await saveProfile();

    expect(await screen.findByText('Homes in Savassi')).toBeOnTheScreen();
  });

  it('sends an offline edit on reconnect', async () => {
    const app = await openProfileForm();
    await app.goOffline();
    await fillField('Bio', 'Homes in Savassi');
    await saveProfile();

    await app.goOnline();

    expect((await app.account.api.getAgent()).data.bio).toBe('Homes in Savassi');
  });

  it('keeps a field that another device changed while the form was open', async () => {
    const app = await openProfileForm();
    await app.account.api.updateAgent({ body: { bio: 'From the tablet' } });
    await app.sync();

    await fillField('Name', 'Ana Lima');
    await saveProfile();

    expect(await fetchSyncedAgent(app)).toMatchObject({ name: 'Ana Lima', bio: 'From the tablet' });
  });

  it('keeps the phone number when the country changes', async () => {
    const app = await openProfileForm({ agent: { phone: '+5531988887777' } });

    await pickSearchResult('Country', 'mexi', 'Mexico');
    await saveProfile();

    expect(await fetchSyncedAgent(app)).toMatchObject({
      countryCode: 'MX',
      phone: '+5531988887777',
    });
  });

  it.each([
    ['Currency', 'euros', 'EUR', 'currency'],
    ['Time zone', 'barcelona', 'Europe/Madrid', 'timeZone'],
  ])('saves the %s found by searching for "%s"', async (label, query, expected, fieldName) => {
    const app = await openProfileForm();

    await pickSearchResult(label, query, expected);
    await saveProfile();

    expect(await fetchSyncedAgent(app)).toHaveProperty(fieldName, expected);
  });

  it('switches the app to the saved language', async () => {
    await openProfileForm();

    await selectOption('Português');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Editar perfil' })).toBeOnTheScreen();
  });
});

describe('a picker sheet', () => {
  it("closes on Android's back button and leaves the form open", async () => {
    await openProfileForm();
    const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
    await pressButton('Country');
    await screen.findByTestId('sheet');

    const [, handleBackPress] = addListenerSpy.mock.lastCall;
    const isHandled = await act(handleBackPress);

    expect(isHandled).toBe(true);
    expect(screen.queryByTestId('sheet')).not.toBeOnTheScreen();
  });

  it('says so when the search matches nothing', async () => {
    await openProfileForm();
    await pressButton('Country');

    await fillField('Search', 'atlantis');

    expect(await screen.findByText('Nothing matches your search.')).toBeOnTheScreen();
  });
});

describe('leaving a changed form', () => {
  it('keeps the text after Keep editing', async () => {
    await openProfileForm();
    await fillField('Name', 'Ana Lima');

    await pressButton('Back');
    await pressDialogButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ana Lima');
  });

  it('does not close a screen that was opened during a slow save', async () => {
    const { services } = await openProfileForm();
    const releaseWrite = holdNextWrite(services.database);
    await fillField('Name', 'Ana Lima');
    await pressButton('Save');
    await pressButton('Back');
    await pressDialogButton('Discard');
    await pressButton('Settings');

    releaseWrite();
    await screen.findByText('Profile saved');

    expect(screen.getByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
  });

  it('saves nothing after Discard', async () => {
    await openProfileForm({ agent: { name: 'Ana Souza' } });
    await fillField('Name', 'Ana Lima');

    await pressButton('Back');
    await pressDialogButton('Discard');

    expect(await screen.findByRole('heading', { name: 'Ana Souza' })).toBeOnTheScreen();
  });
});

describe('changing the slug', () => {
  it('warns about shared links before anything changes', async () => {
    const app = await openProfileForm();

    await fillField('Your link', `${app.account.agent.slug}-new`);
    await pressButton('Save');

    expect(
      await screen.findByText(/profile and property links .* will stop working/)
    ).toBeOnTheScreen();
    expect((await fetchSyncedAgent(app)).slug).toBe(app.account.agent.slug);
  });

  it('shows the new link after the warning is confirmed', async () => {
    const app = await openProfileForm();
    const newSlug = `${app.account.agent.slug}-new`;

    await submitSlugChange(newSlug);

    expect(await screen.findByRole('link')).toHaveTextContent(`/@${newSlug}`, { exact: false });
  });

  it("rejects another agent's slug", async () => {
    const otherAccount = await createAccount();
    await openProfileForm();

    await submitSlugChange(otherAccount.agent.slug);

    expect(await screen.findByRole('alert')).toHaveTextContent('This link is already taken.');
  });

  it('needs a connection', async () => {
    const app = await openProfileForm();
    await app.goOffline();

    await submitSlugChange(`${app.account.agent.slug}-new`);

    expect(await screen.findByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  });
});
