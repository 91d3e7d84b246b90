import { screen, waitFor } from '@testing-library/react-native';

import { buildLead, buildProperty, buildVisit } from '../support/builders';
import {
  buildTimestamp,
  countDots,
  fetchServerVisits,
  getVisitTitles,
  pickRecord,
  renderCalendar,
  saveVisit,
  selectDay,
  startNewVisit,
  TODAY,
  TOMORROW,
  YEAR,
} from '../support/calendar';
import { pickDate, pickTime } from '../support/dateFields';
import { fillField, openTab, pressButton, selectOption } from '../support/interactions';
import { openLead } from '../support/leadScreens';
import { openPropertyDetails } from '../support/portfolioScreens';

async function renderNewVisitForm() {
  const property = buildProperty({ title: 'Garden flat' });
  const app = await renderCalendar({ properties: [property] });
  await startNewVisit(property);
  return app;
}

it("acceptance check 8: a new visit gets a calendar dot and shows in the lead's detail", async () => {
  const property = buildProperty({ title: 'Garden flat' });
  const lead = buildLead({ name: 'Márcia' });
  const app = await renderCalendar({ properties: [property], leads: [lead] });

  await startNewVisit(property);
  await pickRecord('Lead', 'Márcia');
  await pickDate('Date', TOMORROW);
  await pickTime('Time', '10:00');
  await fillField('Duration', '60');
  await saveVisit();

  expect(await fetchServerVisits(app)).toMatchObject([
    { leadId: lead.id, startAt: buildTimestamp(TOMORROW, '10:00'), durationMin: 60 },
  ]);
  expect(countDots(TOMORROW)).toBe(1);
  await openLead('Márcia');
  expect(await screen.findByTestId('visit-card')).toHaveTextContent(/Mar 9.*10:00.*Garden flat/);
});

it('syncs a lead and its visit that were both created offline', async () => {
  const app = await renderCalendar({ properties: [buildProperty({ title: 'Garden flat' })] });
  await app.goOffline();
  await openTab('Leads');
  await pressButton('Add lead');
  await fillField('Name', 'Márcia');
  await fillField('Phone', '(21) 97777-6666');
  await pressButton('Save');
  await pressButton('Schedule visit');
  await pickRecord('Property', 'Garden flat');
  await saveVisit();

  await app.goOnline();

  const { data: leadPage } = await app.account.api.listLeads();
  expect(await fetchServerVisits(app)).toMatchObject([{ leadId: leadPage.items[0].id }]);
});

it('preselects the property whose detail opened the form', async () => {
  const property = buildProperty({ title: 'Garden flat' });
  const app = await renderCalendar({ properties: [property] });
  await openPropertyDetails(property);

  await pressButton('Schedule visit');
  await saveVisit();

  expect(await fetchServerVisits(app)).toMatchObject([{ propertyId: property.id }]);
});

it('shows the day of the new visit after saving', async () => {
  await renderNewVisitForm();

  await pickDate('Date', `${YEAR}-05-20`);
  await saveVisit();

  expect(screen.getByTestId(`day-${YEAR}-05-20`)).toBeSelected();
  expect(getVisitTitles()).toEqual(['Garden flat']);
});

it('sets the duration from a preset', async () => {
  await renderNewVisitForm();

  await selectOption('90 min');

  expect(screen.getByLabelText('Duration')).toHaveDisplayValue('90');
});

describe('pickers', () => {
  it.each([
    ['Property', 'atico', /Ático/, /Garden flat/],
    ['Lead', 'marcia', /Márcia/, /João/],
  ])('filters the %s picker by a search', async (label, query, expectedName, hiddenName) => {
    await renderCalendar({
      properties: [buildProperty({ title: 'Ático' }), buildProperty({ title: 'Garden flat' })],
      leads: [buildLead({ name: 'Márcia' }), buildLead({ name: 'João' })],
    });
    await pressButton('New visit');
    await pressButton(label);

    await fillField('Search', query);

    await waitFor(() => expect(screen.queryByRole('radio', { name: hiddenName })).toBeNull());
    expect(screen.getByRole('radio', { name: expectedName })).toBeOnTheScreen();
  });

  it('offers to add a property when there is none', async () => {
    await renderCalendar();

    await pressButton('New visit');

    expect(await screen.findByRole('button', { name: 'Add a property' })).toBeOnTheScreen();
  });
});

describe('validation', () => {
  it('requires a property', async () => {
    await renderCalendar();
    await pressButton('New visit');

    await pressButton('Save');

    expect(await screen.findByText('Choose a property.')).toBeOnTheScreen();
  });

  it('rejects a start in the past', async () => {
    await renderNewVisitForm();

    await pickTime('Time', '11:59');
    await pressButton('Save');

    expect(await screen.findByText("A new visit can't start in the past.")).toBeOnTheScreen();
  });

  it('rejects a duration outside the range', async () => {
    await renderNewVisitForm();

    await fillField('Duration', '481');
    await pressButton('Save');

    expect(await screen.findByText(/minutes from 15 to 480/)).toBeOnTheScreen();
  });
});

describe('overlaps', () => {
  async function renderFormWithBookedVisit(startAt) {
    const flat = buildProperty({ title: 'Garden flat' });
    const app = await renderCalendar({
      properties: [flat, buildProperty({ title: 'Beach house' })],
      visits: [buildVisit({ propertyId: flat.id, startAt, durationMin: 60 })],
    });
    await selectDay(TOMORROW);
    await startNewVisit(flat);
    return app;
  }

  it('warns of an overlap at the same property', async () => {
    await renderFormWithBookedVisit(buildTimestamp(TOMORROW, '14:00'));

    await pickTime('Time', '14:30');

    expect(screen.getByText(/overlaps another visit/)).toBeOnTheScreen();
    expect(screen.getByText(/Same property/)).toBeOnTheScreen();
  });

  it('names the other property of an overlapping visit', async () => {
    await renderFormWithBookedVisit(buildTimestamp(TOMORROW, '14:00'));

    await pickRecord('Property', 'Beach house');
    await pickTime('Time', '14:30');

    expect(screen.getByText(/3:00\sPM · Garden flat/)).toBeOnTheScreen();
  });

  it('warns of a visit that runs past midnight', async () => {
    await renderFormWithBookedVisit(buildTimestamp(TODAY, '23:30'));

    await pickTime('Time', '00:15');

    expect(screen.getByText(/overlaps another visit/)).toBeOnTheScreen();
  });

  it('does not warn of a back-to-back visit', async () => {
    await renderFormWithBookedVisit(buildTimestamp(TOMORROW, '14:00'));

    await pickTime('Time', '15:00');

    expect(screen.queryByText(/overlaps/)).toBeNull();
  });

  it('saves an overlapping visit', async () => {
    const app = await renderFormWithBookedVisit(buildTimestamp(TOMORROW, '14:00'));

    await pickTime('Time', '14:30');
    await saveVisit();

    expect(await fetchServerVisits(app)).toHaveLength(2);
  });
});
