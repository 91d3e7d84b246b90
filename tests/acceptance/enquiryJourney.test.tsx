import { screen, waitFor } from '@testing-library/react-native';

import { buildProperty } from '../support/builders';
import { buildTimestamp, fetchServerVisits, saveVisit, YEAR } from '../support/calendar';
import { pickDate, pickTime } from '../support/dateFields';
import { fillField, pressButton } from '../support/interactions';
import { openLead, waitForWhatsAppUrl } from '../support/leadScreens';
import { visitPublicPage } from '../support/publicPages';
import { renderApp } from '../support/renderApp';

const VISIT_DAY = `${YEAR}-03-10`;

async function enquireAsVisitor(profileUrl, property) {
  await visitPublicPage(profileUrl, async (page) => {
    await page.getByRole('link', { name: property.title }).click();
    await page.getByRole('heading', { name: property.title, level: 1 }).waitFor();
    await page.getByRole('textbox', { name: 'Name' }).fill('Márcia Araújo');
    await page.getByRole('textbox', { name: 'Phone' }).fill('(21) 97777-6666');
    await page.getByRole('textbox', { name: 'Message' }).fill('I can pay up to 600 thousand.');
    await page.getByRole('button', { name: 'Send message' }).click();
    await page.getByText('Message sent').waitFor();
  });
}

/** Returns the link that the WhatsApp message ends with. */
async function sendMatchesAsShortlist(app) {
  await pressButton('Edit preferences');
  await fillField('Purchase budget', '600.000');
  await pressButton('Save');
  await pressButton('Send shortlist');
  await pressButton('Send by WhatsApp');
  return (await waitForWhatsAppUrl(app)).split('\n').at(-1);
}

async function markInterestedAsVisitor(shortlistUrl) {
  await visitPublicPage(shortlistUrl, async (page) => {
    await page.getByRole('button', { name: 'Interested' }).click();
    await page.getByRole('button', { name: 'Interested', pressed: true }).waitFor();
  });
}

async function bookVisitFromAnswer(property) {
  await pressButton(`Schedule visit to ${property.title}`);
  await pickDate('Date', VISIT_DAY);
  await pickTime('Time', '10:00');
  await saveVisit();
}

it('turns an enquiry into a visit with a reminder, by way of a shortlist', async () => {
  const penthouse = buildProperty({ title: 'Penthouse', salePrice: 900000 });
  const flat = buildProperty({ title: 'Garden flat', salePrice: 500000 });
  const app = await renderApp({ properties: [penthouse, flat] });

  await enquireAsVisitor(app.account.agent.publicUrl, penthouse);
  await app.sync();
  await openLead('Márcia Araújo');
  await screen.findByText('I can pay up to 600 thousand.');
  const shortlistUrl = await sendMatchesAsShortlist(app);
  await markInterestedAsVisitor(shortlistUrl);
  await app.sync();
  await bookVisitFromAnswer(flat);

  const { data: leads } = await app.account.api.listLeads();
  const [visit] = await fetchServerVisits(app);
  expect(visit).toMatchObject({
    propertyId: flat.id,
    leadId: leads.items[0].id,
    startAt: buildTimestamp(VISIT_DAY, '10:00'),
  });
  await waitFor(() =>
    expect(app.services.notifications.scheduledNotifications).toMatchObject([
      { target: { recordType: 'visit', recordId: visit.id } },
    ])
  );
});
