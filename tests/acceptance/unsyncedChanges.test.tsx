import { screen } from '@testing-library/react-native';

import { buildLead } from '../support/builders';
import { fillField, openTab, pressButton, pressDialogButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const PHONE = '+5531988887777';

/** Ends offline on the Leads tab, with the removal of a lead's phone in the outbox. */
async function removePhoneOffline() {
  const lead = buildLead({ name: 'João', phone: PHONE, email: 'joao@example.com' });
  const app = await renderApp({ leads: [lead] });
  await app.goOffline();
  await openTab('Leads');
  await pressButton(/João/);
  await pressButton('Edit lead');
  await fillField('Phone', '');
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Edit lead' });
  await pressButton('Back');
  return { app, api: app.account.api, path: { id: lead.id } };
}

/** Another device removes the e-mail first, so the server refuses to remove the phone too. */
async function openRefusedEdit() {
  const { app, api, path } = await removePhoneOffline();
  await api.updateLead({ path, body: { email: null } });
  await app.goOnline();
  await pressButton('1 change not synced');
  return { api, path };
}

it('marks a record until its edit has synced', async () => {
  const { app } = await removePhoneOffline();
  expect(await screen.findByLabelText('Waiting to sync')).toBeOnTheScreen();

  await app.goOnline();

  expect(screen.queryByLabelText('Waiting to sync')).toBeNull();
});

it("lists a refused edit with the server's reason", async () => {
  await openRefusedEdit();

  expect(await screen.findByText(/^Lead edited/)).toBeOnTheScreen();
  expect(screen.getByText('Enter a phone number or an e-mail address.')).toBeOnTheScreen();
});

it('syncs a refused edit once it is corrected through Edit', async () => {
  const { api, path } = await openRefusedEdit();

  await pressButton('Edit');
  await fillField('E-mail', 'new@example.com');
  await pressButton('Save');

  await screen.findByText('Everything is synced');
  expect((await api.getLead({ path })).data).toMatchObject({
    phone: null,
    email: 'new@example.com',
  });
});

it('syncs a refused edit on Retry once its cause is gone', async () => {
  const { api, path } = await openRefusedEdit();
  await api.updateLead({ path, body: { email: 'joao@example.com' } });

  await pressButton('Retry');

  await screen.findByText('Everything is synced');
  expect((await api.getLead({ path })).data.phone).toBeNull();
});

it('removes a refused edit when Discard is confirmed', async () => {
  const { api, path } = await openRefusedEdit();

  await pressButton('Discard');
  await pressDialogButton('Discard');

  await screen.findByText('Everything is synced');
  expect((await api.getLead({ path })).data.phone).toBe(PHONE);
});
