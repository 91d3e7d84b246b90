import { screen, waitFor, within } from '@testing-library/react-native';

import { buildLead, buildProperty } from '../support/builders';
import { openTab, pressButton } from '../support/interactions';
import { openLead, receiveEnquiry, renderLeadDetails } from '../support/leadScreens';
import { renderApp } from '../support/renderApp';

const MARCIA = { name: 'Márcia', phone: '+5521977776666', message: 'Is it available?' };
const PEDRO = { name: 'Pedro', email: 'pedro@example.com', message: 'Are pets allowed?' };

function findTabBadge(text) {
  return within(screen.getByTestId('tab-Leads')).findByText(text, { includeHiddenElements: true });
}

it('counts unread enquiries on the Leads tab', async () => {
  const app = await renderApp();

  await receiveEnquiry(app, MARCIA);
  await receiveEnquiry(app, PEDRO);

  expect(await findTabBadge('2')).toBeOnTheScreen();
});

it('marks the lead of an unread enquiry in the list', async () => {
  const app = await renderApp();
  await openTab('Leads');

  await receiveEnquiry(app, MARCIA);

  const leadCard = await screen.findByRole('button', { name: /Márcia/ });
  expect(within(leadCard).getByText('1 new enquiry')).toBeOnTheScreen();
});

it('shows the message and its property in the detail of the lead', async () => {
  const property = buildProperty({ title: 'Garden flat' });
  const app = await renderApp({ properties: [property] });
  await receiveEnquiry(app, { ...MARCIA, propertyId: property.id });

  await openLead('Márcia');

  expect(await screen.findByText('Is it available?')).toBeOnTheScreen();
  expect(screen.getByText('About “Garden flat”')).toBeOnTheScreen();
});

it('says so when an enquiry has no message', async () => {
  const app = await renderApp();
  await receiveEnquiry(app, { ...MARCIA, message: '' });

  await openLead('Márcia');

  expect(await screen.findByText(/without a message/)).toBeOnTheScreen();
});

it('shows a submitted e-mail that the existing lead does not have', async () => {
  const app = await renderLeadDetails(buildLead({ phone: MARCIA.phone, email: null }));

  await receiveEnquiry(app, { ...MARCIA, email: 'marcia@example.com' });

  expect(await screen.findByText('marcia@example.com')).toBeOnTheScreen();
});

it('marks only the enquiries of the opened lead as read', async () => {
  const app = await renderApp();
  await receiveEnquiry(app, MARCIA);
  await receiveEnquiry(app, PEDRO);

  await openLead('Márcia');

  await waitFor(async () => {
    const { data } = await app.account.api.listEnquiries();
    expect(data.items.filter((enquiry) => enquiry.isRead)).toMatchObject([{ name: 'Márcia' }]);
  });
});

it('leaves an enquiry unread while another screen covers the lead', async () => {
  const app = await renderLeadDetails(buildLead({ phone: MARCIA.phone }));
  await pressButton('Edit lead');
  await screen.findByLabelText('Name');

  await receiveEnquiry(app, MARCIA);
  await app.sync();

  const { data } = await app.account.api.listEnquiries();
  expect(data.items).toMatchObject([{ isRead: false }]);
});
