import { screen } from '@testing-library/react-native';

import { buildLead, buildProperty, buildVisit } from '../support/builders';
import { fillField, pressButton, pressDialogButton, selectOption } from '../support/interactions';
import {
  openLead,
  renderLeadDetails,
  toggleCheckbox,
  waitForServerLead,
} from '../support/leadScreens';

it('acceptance check 9: notes edited offline show the banner and reach a second device', async () => {
  const lead = buildLead();
  const app = await renderLeadDetails(lead);
  await app.goOffline();

  await pressButton('Edit notes');
  await fillField('Notes', 'Prefers a high floor');
  await pressButton('Save');

  expect(await screen.findByText('Prefers a high floor')).toBeOnTheScreen();
  expect(await screen.findByText('Offline – changes will sync')).toBeOnTheScreen();

  await app.goOnline();
  await app.openSecondDevice();
  await openLead(lead.name);

  expect(await screen.findByText('Prefers a high floor')).toBeOnTheScreen();
});

describe('contact', () => {
  it('shows the phone in the national format', async () => {
    await renderLeadDetails(buildLead({ phone: '+5531988887777' }));

    expect(await screen.findByText('(31) 98888-7777')).toBeOnTheScreen();
  });

  it.each([
    ['Call', 'tel:+5531988887777'],
    ['WhatsApp', 'https://wa.me/5531988887777'],
    ['E-mail', 'mailto:joao@example.com'],
  ])('opens %s in one tap', async (buttonName, expectedUrl) => {
    const lead = buildLead({ phone: '+5531988887777', email: 'joao@example.com' });
    const app = await renderLeadDetails(lead);

    await pressButton(buttonName);

    expect(app.services.linking.openedUrls).toEqual([expectedUrl]);
  });

  it('offers no call or WhatsApp to a lead without a phone', async () => {
    await renderLeadDetails(buildLead({ phone: null, email: 'joao@example.com' }));

    await screen.findByRole('button', { name: 'E-mail' });

    expect(screen.queryAllByRole('button', { name: /Call|WhatsApp/ })).toHaveLength(0);
  });

  it('says so when no app can make the call', async () => {
    const app = await renderLeadDetails(buildLead());
    app.services.linking.canOpenUrls = false;

    await pressButton('Call');

    expect(await screen.findByText('No app on this phone can open that.')).toBeOnTheScreen();
  });
});

it('changes the status in one tap', async () => {
  const app = await renderLeadDetails(buildLead({ status: 'new' }));

  await selectOption('Negotiating');

  await waitForServerLead(app, { status: 'negotiating' });
});

it('shows only the properties of interest', async () => {
  const properties = [
    buildProperty({ title: 'Linked flat' }),
    buildProperty({ title: 'Other flat' }),
  ];

  await renderLeadDetails(buildLead({ propertyIds: [properties[0].id] }), { properties });

  expect(await screen.findByText('Linked flat')).toBeOnTheScreen();
  expect(screen.queryByText('Other flat')).not.toBeOnTheScreen();
});

it('links a property without opening the form', async () => {
  const property = buildProperty({ title: 'Garden flat' });
  const app = await renderLeadDetails(buildLead(), { properties: [property] });

  await pressButton('Link properties');
  await toggleCheckbox('Garden flat');

  await waitForServerLead(app, { propertyIds: [property.id] });
});

it('shows only the visits of the lead', async () => {
  const lead = buildLead();
  const properties = [
    buildProperty({ title: 'Visited flat' }),
    buildProperty({ title: 'Other flat' }),
  ];
  const visits = [
    buildVisit({ propertyId: properties[0].id, leadId: lead.id }),
    buildVisit({ propertyId: properties[1].id }),
  ];

  await renderLeadDetails(lead, { properties, visits });

  expect(await screen.findByText('Visited flat')).toBeOnTheScreen();
  expect(screen.queryByText('Other flat')).not.toBeOnTheScreen();
});

describe('deletion', () => {
  it('removes the lead after a confirmation', async () => {
    const app = await renderLeadDetails(buildLead());

    await pressButton('Delete lead');
    await pressDialogButton('Delete');

    await screen.findByText('No leads yet');
    await app.sync();
    const { data } = await app.account.api.listLeads();
    expect(data.items).toEqual([]);
  });

  it('says so when another device deletes the open lead', async () => {
    const lead = buildLead();
    const app = await renderLeadDetails(lead);

    await app.account.api.deleteLead({ path: { id: lead.id } });
    await app.sync();

    expect(await screen.findByText('This lead was deleted')).toBeOnTheScreen();
  });
});
