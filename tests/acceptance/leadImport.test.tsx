import { screen } from '@testing-library/react-native';

import { buildLead } from '../support/builders';
import { openTab, pressButton, selectOption } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const LEADS_CSV = 'Nome;Telefone\nJoão Conceição;(31) 98888-7777\nMárcia Araújo;21 97777 6666\n';

async function previewFile(app, content) {
  app.services.documentPicker.setDocument('clients.csv', content);
  await openTab('Profile');
  await pressButton('Settings');
  await pressButton('Import leads');
  await pressButton('Choose a file');
}

it('lists the leads of an imported file', async () => {
  await previewFile(await renderApp(), LEADS_CSV);

  await pressButton('Import 2 leads');

  expect(await screen.findByRole('button', { name: /João Conceição/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Márcia Araújo/ })).toBeOnTheScreen();
});

it('counts new, present and unusable rows before importing', async () => {
  const app = await renderApp({ leads: [buildLead({ phone: '+5531988887777' })] });

  await previewFile(app, `${LEADS_CSV}Ana;123\nBia;456`);

  expect(await screen.findByLabelText('New: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Already present: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Unusable: 2')).toBeOnTheScreen();
});

it('names the row and reason of an unusable lead', async () => {
  await previewFile(await renderApp(), `${LEADS_CSV}Ana;5,53199E+12`);

  expect(await screen.findByText('Row 4 · Ana')).toBeOnTheScreen();
  expect(screen.getByText(/shortened this phone number to 5,53199E\+12/)).toBeOnTheScreen();
});

it('imports with a corrected column mapping', async () => {
  await previewFile(await renderApp(), 'Who,Phone\nAna Lima,31988887777');
  await pressButton('Who');
  await selectOption('Name');

  await pressButton('Import 1 lead');

  expect(await screen.findByRole('button', { name: /Ana Lima/ })).toBeOnTheScreen();
});

it('explains a file that holds no leads', async () => {
  await previewFile(await renderApp(), 'Name,Phone');

  expect(await screen.findByText('There are no leads in this file.')).toBeOnTheScreen();
});

it('says that importing needs a connection', async () => {
  const app = await renderApp();
  await app.goOffline();

  await previewFile(app, LEADS_CSV);

  expect(await screen.findByText(/Connect to the internet/)).toBeOnTheScreen();
});
