import { screen } from '@testing-library/react-native';

import { buildLead, buildProperty, buildVisit } from '../support/builders';
import {
  buildTimestamp,
  fetchServerVisits,
  openVisit,
  pickRecord,
  renderCalendar,
  saveVisit,
  TODAY,
  YESTERDAY,
} from '../support/calendar';
import { pickDate } from '../support/dateFields';
import { fillField, pressButton, pressDialogButton, selectOption } from '../support/interactions';

async function renderBookedVisit() {
  const property = buildProperty({ title: 'Garden flat' });
  const lead = buildLead();
  const visit = buildVisit({
    propertyId: property.id,
    leadId: lead.id,
    startAt: buildTimestamp(TODAY, '15:00'),
  });
  const app = await renderCalendar({
    properties: [property, buildProperty({ title: 'Beach house' })],
    leads: [lead],
    visits: [visit],
  });
  return { app, visit };
}

async function renderEditForm() {
  const result = await renderBookedVisit();
  await openVisit();
  return result;
}

describe('editing', () => {
  it('allows moving a visit into the past', async () => {
    const { app } = await renderEditForm();

    await pickDate('Date', YESTERDAY);
    await saveVisit();

    expect(await fetchServerVisits(app)).toMatchObject([
      { startAt: buildTimestamp(YESTERDAY, '15:00') },
    ]);
  });

  it('saves a new status', async () => {
    const { app } = await renderEditForm();

    await selectOption('Cancelled');
    await saveVisit();

    expect(await fetchServerVisits(app)).toMatchObject([{ status: 'cancelled' }]);
  });

  it('removes the lead', async () => {
    const { app } = await renderEditForm();

    await pressButton('Clear Lead');
    await saveVisit();

    expect(await fetchServerVisits(app)).toMatchObject([{ leadId: null }]);
  });

  it('does not report the visit as overlapping itself', async () => {
    await renderEditForm();

    await fillField('Duration', '90');

    expect(screen.queryByText(/overlaps/)).toBeNull();
  });

  it('keeps a field that another device changed while the form was open', async () => {
    const { app, visit } = await renderEditForm();
    await app.account.api.updateVisit({ path: { id: visit.id }, body: { durationMin: 45 } });
    await app.sync();

    await fillField('Notes', 'Bring the keys');
    await saveVisit();

    expect(await fetchServerVisits(app)).toMatchObject([
      { durationMin: 45, notes: 'Bring the keys' },
    ]);
  });

  it('asks before discarding changes', async () => {
    await renderEditForm();
    await fillField('Notes', 'Bring the keys');

    await pressButton('Back');
    await pressDialogButton('Keep editing');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Bring the keys');
  });
});

describe('deletion', () => {
  it('deletes a visit after confirmation', async () => {
    const { app } = await renderEditForm();

    await pressButton('Delete visit');
    await pressDialogButton('Delete');
    await screen.findByText('Visit deleted');

    expect(await fetchServerVisits(app)).toEqual([]);
  });

  it('saves the open form as a new visit after another device deleted it', async () => {
    const { app, visit } = await renderEditForm();
    await fillField('Notes', 'Bring the keys');
    await app.account.api.deleteVisit({ path: { id: visit.id } });
    await app.sync();
    await screen.findByText(/deleted on another device/);

    await saveVisit();

    expect(await fetchServerVisits(app)).toMatchObject([{ notes: 'Bring the keys' }]);
  });
});

describe('a visit whose property was deleted', () => {
  async function renderDetachedVisit() {
    const { app, visit } = await renderBookedVisit();
    await app.account.api.deleteProperty({ path: { id: visit.propertyId } });
    await app.sync();
    return app;
  }

  it('stays in the calendar under the title of the property', async () => {
    await renderDetachedVisit();

    expect(screen.getByTestId('visit-card')).toHaveTextContent(
      /Cancelled.*Garden flat.*Deleted property/
    );
  });

  it('accepts new notes', async () => {
    const app = await renderDetachedVisit();
    await openVisit();

    await fillField('Notes', 'Sold by the owner');
    await saveVisit();

    expect(await fetchServerVisits(app)).toMatchObject([{ notes: 'Sold by the owner' }]);
  });

  it('needs a property to be scheduled again', async () => {
    await renderDetachedVisit();
    await openVisit();

    await selectOption('Scheduled');
    await pressButton('Save');

    expect(await screen.findByText('Choose a property.')).toBeOnTheScreen();
  });

  it('can be scheduled at another property', async () => {
    const app = await renderDetachedVisit();
    await openVisit();

    await pickRecord('Property', 'Beach house');
    await selectOption('Scheduled');
    await saveVisit();

    expect(await fetchServerVisits(app)).toMatchObject([
      { status: 'scheduled', propertyTitle: null },
    ]);
  });
});
