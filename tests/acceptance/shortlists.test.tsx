import { screen, waitFor } from '@testing-library/react-native';

import { buildLead, buildProperty, buildShortlist } from '../support/builders';
import { startServerProxy } from '../support/faultServers';
import { pressButton, pressDialogButton } from '../support/interactions';
import {
  fetchShortlists,
  receiveShortlistAnswer,
  renderLeadDetails,
  toggleCheckbox,
  waitForWhatsAppUrl,
} from '../support/leadScreens';
import { serverHttp } from '../support/testServer';

describe('Shortlist form', () => {
  async function renderShortlistForm(leadFields = {}, services = {}) {
    const house = buildProperty({ title: 'Matching house', propertyType: 'house' });
    const flat = buildProperty({ title: 'Other flat' });
    const inactiveFlat = buildProperty({ title: 'Inactive flat', status: 'inactive' });
    const lead = buildLead({ propertyTypes: ['house'], ...leadFields });
    const app = await renderLeadDetails(lead, {
      properties: [house, flat, inactiveFlat],
      services,
    });
    await pressButton('Send shortlist');
    return { app, house, flat };
  }

  it('lists the active properties, matches first', async () => {
    await renderShortlistForm();

    const checkboxes = await screen.findAllByRole('checkbox');

    expect(checkboxes).toHaveLength(2);
    expect(checkboxes[0]).toHaveAccessibleName('Matching house');
  });

  it('adds the picked properties to the preselected matches', async () => {
    const { app, house, flat } = await renderShortlistForm();

    await toggleCheckbox('Other flat');
    await pressButton('Send by WhatsApp');

    await waitForWhatsAppUrl(app);
    expect(await fetchShortlists(app)).toMatchObject([{ propertyIds: [house.id, flat.id] }]);
  });

  it('sends the link to the WhatsApp number of the lead', async () => {
    const { app } = await renderShortlistForm({ phone: '+5531988887777' });

    await pressButton('Send by WhatsApp');

    const url = await waitForWhatsAppUrl(app);
    const [shortlist] = await fetchShortlists(app);
    expect(url).toContain('https://wa.me/5531988887777?text=');
    expect(url).toContain(`/s/${shortlist.token}`);
  });

  it('opens the share sheet for a lead without a phone', async () => {
    const { app } = await renderShortlistForm({ phone: null, email: 'joao@example.com' });

    await pressButton('Share link');

    await waitFor(() => expect(app.services.sharing.sharedLinks).toHaveLength(1));
    const [shortlist] = await fetchShortlists(app);
    expect(app.services.sharing.sharedLinks[0].url).toContain(`/s/${shortlist.token}`);
  });

  it('cannot send an empty shortlist', async () => {
    await renderShortlistForm();

    await toggleCheckbox('Matching house');

    await screen.findByText('Choose at least one property');
    expect(screen.getByRole('button', { name: 'Send by WhatsApp' })).toBeDisabled();
  });

  it('says that sending needs a connection', async () => {
    const { app } = await renderShortlistForm();

    await app.goOffline();

    expect(await screen.findByText(/Creating the link needs a connection/)).toBeOnTheScreen();
  });

  it('creates one shortlist when it is sent again after a lost response', async () => {
    const proxy = await startServerProxy();
    const { app } = await renderShortlistForm({}, { apiBaseUrl: proxy.url });
    proxy.switches = { isResponseLost: true };
    await pressButton('Send by WhatsApp');
    await screen.findByText(/Creating the link needs a connection/);
    await screen.findByRole('button', { name: 'Send by WhatsApp', busy: false });
    proxy.switches = {};

    await pressButton('Send by WhatsApp');

    await waitForWhatsAppUrl(app);
    expect(await fetchShortlists(app)).toHaveLength(1);
  });
});

describe('a sent shortlist', () => {
  async function renderSentShortlist() {
    const lead = buildLead();
    const property = buildProperty({ title: 'Garden flat' });
    const app = await renderLeadDetails(lead, {
      properties: [property],
      shortlists: [buildShortlist({ leadId: lead.id, propertyIds: [property.id] })],
    });
    const [{ token }] = await fetchShortlists(app);
    return { app, property, token };
  }

  it.each([
    ['interested', 'Interested'],
    ['not_interested', 'Not for me'],
  ])('shows the answer %s of the client', async (answer, expectedText) => {
    const { app, property } = await renderSentShortlist();

    await receiveShortlistAnswer(app, { propertyId: property.id, answer });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('marks a property that is no longer active', async () => {
    const { app, property } = await renderSentShortlist();

    await app.account.api.updateProperty({
      path: { id: property.id },
      body: { status: 'inactive' },
    });
    await app.sync();

    expect(await screen.findByText('No longer shown')).toBeOnTheScreen();
  });

  it('is resent with the same link', async () => {
    const { app, token } = await renderSentShortlist();

    await pressButton('Resend');

    expect(await waitForWhatsAppUrl(app)).toContain(`/s/${token}`);
  });

  it('stops opening once it is revoked', async () => {
    const { app, token } = await renderSentShortlist();

    await pressButton('Revoke');
    await pressDialogButton('Revoke');

    await screen.findByText('Revoked');
    await app.sync();
    const response = await serverHttp.get(`/s/${token}`);
    expect(response.status).toBe(404);
  });

  it('warns that a link revoked offline works until the next sync', async () => {
    const { app } = await renderSentShortlist();
    await app.goOffline();

    await pressButton('Revoke');

    expect(await screen.findByText(/keeps working until this change syncs/)).toBeOnTheScreen();
  });
});
