import { fireEvent, screen } from '@testing-library/react-native';

import * as avatarModule from '../../components/common/Avatar';
import { buildLead } from '../support/builders';
import { openTab, pressButton, selectOption } from '../support/interactions';
import { renderLeadDetails, waitForLeadNames } from '../support/leadScreens';
import { renderApp } from '../support/renderApp';

async function renderLeadList() {
  const joao = buildLead({ name: 'João', phone: '+5531988887777', status: 'new' });
  const marcia = buildLead({ name: 'Márcia', phone: '+5521977776666', status: 'won' });
  const app = await renderApp({ leads: [joao, marcia] });
  await openTab('Leads');
  await screen.findByText('João');
  return { app, joao };
}

async function searchLeads(query) {
  await fireEvent.changeText(screen.getByRole('searchbox'), query);
}

it('offers to add a lead when there is none', async () => {
  await renderApp();
  await openTab('Leads');
  await screen.findByText('No leads yet');

  await pressButton('Add lead');

  expect(await screen.findByRole('heading', { name: 'New lead' })).toBeOnTheScreen();
});

it('offers to import leads when there is none', async () => {
  await renderApp();
  await openTab('Leads');

  await pressButton('Import leads');

  expect(await screen.findByRole('heading', { name: 'Import leads' })).toBeOnTheScreen();
});

it('lists the newest lead first', async () => {
  const app = await renderApp({ leads: [buildLead({ name: 'João' })] });
  await app.account.api.createLead({ body: { name: 'Márcia', email: 'marcia@example.com' } });
  await app.sync();

  await openTab('Leads');

  await waitForLeadNames(['Márcia', 'João']);
});

it.each(['joao', '98888-77'])('finds a lead by the query %s', async (query) => {
  await renderLeadList();

  await searchLeads(query);

  await waitForLeadNames(['João']);
});

it('says so when no lead matches the query', async () => {
  await renderLeadList();

  await searchLeads('Pedro');

  expect(await screen.findByText('No leads found')).toBeOnTheScreen();
});

it('clears a query with no matches on Show all', async () => {
  await renderLeadList();
  await searchLeads('Pedro');

  await pressButton('Show all');

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
  expect(await screen.findByText('João')).toBeOnTheScreen();
});

it('filters by status', async () => {
  await renderLeadList();

  await selectOption('Won');

  await waitForLeadNames(['Márcia']);
});

it('marks a lead whose edit is not synced yet', async () => {
  const app = await renderLeadDetails(buildLead());
  await app.goOffline();

  await selectOption('Contacted');
  await pressButton('Back');

  expect(await screen.findByRole('img', { name: 'Waiting to sync' })).toBeOnTheScreen();
});

it('renders only the row of a lead that changed', async () => {
  // Every row renders one Avatar, so its calls are the renders of the rows.
  const avatarSpy = jest.spyOn(avatarModule, 'Avatar');
  const { app, joao } = await renderLeadList();
  avatarSpy.mockClear();

  await app.account.api.updateLead({ path: { id: joao.id }, body: { name: 'João Silva' } });
  await app.sync();

  await screen.findByText('João Silva');
  expect(avatarSpy.mock.calls.map(([props]) => props.name)).toEqual(['João Silva']);
});
