import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeNotifications } from '../../dev/fakes/fakeNotifications';
import { openProfileMenuItem } from '../support/accountScreens';
import { buildLead, buildProperty, buildVisit } from '../support/builders';
import {
  buildTimestamp,
  renderCalendar,
  saveVisit,
  selectDay,
  startNewVisit,
  TOMORROW,
} from '../support/calendar';
import { fillField, openTab, pressButton, pressDialogButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

/** Renders the app with one visit tomorrow at 10:00. */
async function renderAppWithVisit({ notifications = createFakeNotifications(), agent } = {}) {
  const property = buildProperty({ title: 'Garden flat' });
  const lead = buildLead({ name: 'Márcia', notes: 'Prefers mornings' });
  const visit = buildVisit({
    propertyId: property.id,
    leadId: lead.id,
    startAt: buildTimestamp(TOMORROW, '10:00'),
    notes: 'Bring the keys',
  });
  const app = await renderApp({
    agent,
    properties: [property],
    leads: [lead],
    visits: [visit],
    services: { notifications },
  });
  return { app, notifications, visit, lead };
}

function createRefusedNotifications() {
  return Object.assign(createFakeNotifications(), { promptAnswer: 'denied' });
}

async function expectSchedule(notifications, expected) {
  await waitFor(() => expect(notifications.scheduledNotifications).toMatchObject(expected));
}

async function setRemindersEnabled(isEnabled) {
  const toggle = await screen.findByLabelText('Visits and follow-ups');
  await fireEvent(toggle, 'valueChange', isEnabled);
}

describe('schedule', () => {
  it('reminds of a visit an hour before it starts', async () => {
    const { notifications, visit } = await renderAppWithVisit();

    await expectSchedule(notifications, [
      {
        title: expect.stringMatching(/^Visit at 10:00\sAM$/),
        body: 'Garden flat · Márcia',
        triggerAt: new Date(buildTimestamp(TOMORROW, '09:00')),
        target: { recordType: 'visit', recordId: visit.id },
      },
    ]);
  });

  it('reminds of a follow-up', async () => {
    const lead = buildLead({ name: 'Márcia', followUpOn: TOMORROW });

    const app = await renderApp({ leads: [lead] });

    await expectSchedule(app.services.notifications, [
      { title: 'Follow up with Márcia', target: { recordType: 'lead', recordId: lead.id } },
    ]);
  });

  it("writes a reminder in the agent's language", async () => {
    const { notifications } = await renderAppWithVisit({ agent: { locale: 'pt-BR' } });

    await expectSchedule(notifications, [{ title: 'Próxima visita: 10:00' }]);
  });

  it('moves the reminder of a visit that another device rescheduled', async () => {
    const { app, notifications, visit } = await renderAppWithVisit();
    const startAt = buildTimestamp(TOMORROW, '16:00');

    await app.account.api.updateVisit({ path: { id: visit.id }, body: { startAt } });
    await app.sync();

    await expectSchedule(notifications, [
      { triggerAt: new Date(buildTimestamp(TOMORROW, '15:00')) },
    ]);
  });

  it('cancels the reminder of a visit that another device deleted', async () => {
    const { app, notifications, visit } = await renderAppWithVisit();
    await expectSchedule(notifications, [expect.anything()]);

    await app.account.api.deleteVisit({ path: { id: visit.id } });
    await app.sync();

    await expectSchedule(notifications, []);
  });

  it('cancels reminders on sign-out', async () => {
    const { notifications } = await renderAppWithVisit();
    await expectSchedule(notifications, [expect.anything()]);
    await openProfileMenuItem('Settings');

    await pressButton('Sign out');
    await pressDialogButton('Sign out');
    await screen.findByRole('button', { name: 'Sign in' });

    expect(notifications.scheduledNotifications).toEqual([]);
  });
});

describe('taps', () => {
  it('opens the lead of a tapped follow-up', async () => {
    const { notifications, lead } = await renderAppWithVisit();

    await act(() => notifications.tapNotification({ recordType: 'lead', recordId: lead.id }));

    expect(await screen.findByText('Prefers mornings')).toBeOnTheScreen();
  });

  it('opens the visit whose reminder launched the app', async () => {
    const { app, notifications, visit } = await renderAppWithVisit();
    await screen.unmount();

    notifications.tapNotification({ recordType: 'visit', recordId: visit.id });
    await app.restart();

    expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Bring the keys');
  });

  it('keeps an unsaved form under the tapped visit', async () => {
    const { notifications, visit } = await renderAppWithVisit();
    await openTab('Calendar');
    await pressButton('New visit');
    await fillField('Notes', 'Not saved yet');

    await act(() => notifications.tapNotification({ recordType: 'visit', recordId: visit.id }));
    await screen.findByDisplayValue('Bring the keys');
    await pressButton('Back');

    expect(await screen.findByDisplayValue('Not saved yet')).toBeOnTheScreen();
  });

  it('explains that a tapped visit no longer exists', async () => {
    const { services } = await renderApp();

    await act(() =>
      services.notifications.tapNotification({ recordType: 'visit', recordId: buildVisit().id })
    );

    expect(await screen.findByText('Visit not found')).toBeOnTheScreen();
  });
});

describe('permission', () => {
  it('asks when the first reminder is needed', async () => {
    const property = buildProperty();
    const { services } = await renderCalendar({ properties: [property] });
    await selectDay(TOMORROW);
    await startNewVisit(property);
    expect(services.notifications.promptCount).toBe(0);

    await saveVisit();

    await waitFor(() => expect(services.notifications.promptCount).toBe(1));
  });

  it('does not ask again after a refusal that Android reports as undetermined', async () => {
    const notifications = createRefusedNotifications();
    const { app } = await renderAppWithVisit({ notifications });

    notifications.permission = 'undetermined';
    await app.restart();

    expect(notifications.promptCount).toBe(1);
  });

  it("offers the phone's settings after a refusal", async () => {
    const { app } = await renderAppWithVisit({ notifications: createRefusedNotifications() });
    await openProfileMenuItem('Settings');

    await pressButton('Open settings');

    expect(app.services.linking.settingsOpenCount).toBe(1);
  });

  it("schedules reminders once they are allowed in the phone's settings", async () => {
    const notifications = createRefusedNotifications();
    const { app } = await renderAppWithVisit({ notifications });
    expect(notifications.scheduledNotifications).toEqual([]);

    notifications.permission = 'granted';
    await app.sync();

    await expectSchedule(notifications, [expect.anything()]);
  });
});

describe('Settings switch', () => {
  it('keeps reminders off after a restart', async () => {
    const { app, notifications } = await renderAppWithVisit();
    await openProfileMenuItem('Settings');
    await setRemindersEnabled(false);
    await expectSchedule(notifications, []);

    await app.restart();

    expect(notifications.scheduledNotifications).toEqual([]);
  });

  it('restores reminders when turned on again', async () => {
    const { notifications } = await renderAppWithVisit();
    await openProfileMenuItem('Settings');
    await setRemindersEnabled(false);
    await expectSchedule(notifications, []);

    await setRemindersEnabled(true);

    await expectSchedule(notifications, [expect.anything()]);
  });
});
