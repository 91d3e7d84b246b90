import { screen, waitFor } from '@testing-library/react-native';

import { buildLead, buildProperty } from '../support/builders';
import {
  fillField,
  openTab,
  pressButton,
  pressDialogButton,
  selectOption,
} from '../support/interactions';
import { renderLeadDetails, toggleCheckbox, waitForServerLead } from '../support/leadScreens';
import { renderApp } from '../support/renderApp';

const CONTACT_ERROR = 'Enter a phone or an e-mail.';

async function renderNewLeadForm(seed = {}) {
  const app = await renderApp(seed);
  await openTab('Leads');
  await pressButton('Add lead');
  return app;
}

async function renderEditForm(lead) {
  const app = await renderLeadDetails(lead);
  await pressButton('Edit lead');
  return app;
}

async function fillContact(phone = '(21) 97777-6666') {
  await fillField('Name', 'Márcia Araújo');
  await fillField('Phone', phone);
}

describe('a new lead', () => {
  it('is stored with its phone in E.164 format', async () => {
    const app = await renderNewLeadForm();

    await fillContact('(21) 97777-6666');
    await pressButton('Save');

    await waitForServerLead(app, { name: 'Márcia Araújo', phone: '+5521977776666' });
  });

  it('opens once it is saved, also offline', async () => {
    const app = await renderNewLeadForm();
    await app.goOffline();

    await fillContact();
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Márcia Araújo' })).toBeOnTheScreen();
  });

  it('can be saved again after a failed disk write', async () => {
    const app = await renderNewLeadForm();
    await fillContact();
    const writeSpy = jest.spyOn(app.services.database, 'runAsync');
    writeSpy.mockRejectedValue(new Error('disk is full'));
    await pressButton('Save');
    await screen.findByText('Something went wrong. Try again.');
    writeSpy.mockRestore();

    await pressButton('Save');

    await waitForServerLead(app, { name: 'Márcia Araújo' });
  });

  it('is stored with its linked properties', async () => {
    const property = buildProperty({ title: 'Garden flat' });
    const app = await renderNewLeadForm({ properties: [property] });
    await fillContact();

    await pressButton('Properties of interest');
    await toggleCheckbox('Garden flat');
    await pressButton('Done');
    await pressButton('Save');

    await waitForServerLead(app, { propertyIds: [property.id] });
  });

  it('is stored with its preferences', async () => {
    const app = await renderNewLeadForm();
    await fillContact();

    await selectOption('Rent');
    await fillField('Monthly rent budget', 'R$ 2.500,50');
    await toggleCheckbox('House');
    await pressButton('Increase Minimum bedrooms');
    await fillField('Neighbourhoods', 'Savassi, Lourdes');
    await pressButton('Save');

    await waitForServerLead(app, {
      interest: 'rent',
      rentBudget: 2500.5,
      propertyTypes: ['house'],
      minBedrooms: 1,
      neighbourhoods: ['Savassi', 'Lourdes'],
    });
  });
});

describe('while typing', () => {
  it('shows how a budget was read', async () => {
    await renderNewLeadForm();

    await fillField('Purchase budget', '150.000');

    expect(await screen.findByText('Up to R$150,000')).toBeOnTheScreen();
  });

  it('completes a neighbourhood from the portfolio', async () => {
    await renderNewLeadForm({
      properties: [buildProperty({ address: { neighbourhood: 'São Bento' } })],
    });

    await fillField('Neighbourhoods', 'Centro, sao');
    await pressButton('Add São Bento');

    expect(await screen.findByDisplayValue('Centro, São Bento')).toBeOnTheScreen();
  });

  it.each([
    ['Phone', '31 8888-7777', 'João is already a lead with this phone.'],
    ['E-mail', 'Joao@Example.com ', 'João is already a lead with this e-mail.'],
  ])('warns when the %s belongs to another lead', async (label, text, warning) => {
    const lead = buildLead({ name: 'João', phone: '+5531988887777', email: 'joao@example.com' });
    await renderNewLeadForm({ leads: [lead] });

    await fillField(label, text);

    expect(await screen.findByText(warning)).toBeOnTheScreen();
  });

  it('asks before discarding what was typed', async () => {
    await renderNewLeadForm();
    await fillContact();

    await pressButton('Back');
    await pressDialogButton('Keep editing');

    expect(await screen.findByDisplayValue('Márcia Araújo')).toBeOnTheScreen();
  });
});

describe('validation', () => {
  it.each([
    ['name', 'Enter a name.'],
    ['contact', CONTACT_ERROR],
  ])('requires a %s', async (_fieldName, expectedMessage) => {
    await renderNewLeadForm();

    await pressButton('Save');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('clears the contact error once an e-mail is typed', async () => {
    await renderNewLeadForm();
    await pressButton('Save');
    await screen.findByText(CONTACT_ERROR);

    await fillField('E-mail', 'marcia@example.com');

    await waitFor(() => expect(screen.queryByText(CONTACT_ERROR)).not.toBeOnTheScreen());
  });

  it('rejects a phone without an area code', async () => {
    await renderNewLeadForm();

    await fillContact('98888-7777');
    await pressButton('Save');

    expect(await screen.findByText(/with its area code/)).toBeOnTheScreen();
  });
});

describe('an edit', () => {
  it('does not report the lead as its own duplicate', async () => {
    await renderEditForm(buildLead({ phone: '+5531988887777' }));

    await screen.findByDisplayValue('(31) 98888-7777');

    expect(screen.queryByText(/is already a lead/)).not.toBeOnTheScreen();
  });

  it('keeps a field that another device changed while the form was open', async () => {
    const lead = buildLead({ status: 'new' });
    const app = await renderEditForm(lead);
    await fillField('Notes', 'Has a dog');
    await app.account.api.updateLead({ path: { id: lead.id }, body: { status: 'won' } });
    await app.sync();

    await pressButton('Save');

    await waitForServerLead(app, { notes: 'Has a dog', status: 'won' });
  });

  it('is saved as a new lead if another device deleted the lead meanwhile', async () => {
    const lead = buildLead();
    const app = await renderEditForm(lead);
    await fillField('Notes', 'Has a dog');
    await app.account.api.deleteLead({ path: { id: lead.id } });
    await app.sync();
    await screen.findByText(/Saving adds it as a new lead/);

    await pressButton('Save');

    await waitForServerLead(app, { name: lead.name, notes: 'Has a dog' });
  });
});
