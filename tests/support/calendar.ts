import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { openTab, pressButton, selectOption } from './interactions';
import { renderApp } from './renderApp';

// The server's clock cannot be frozen, and it accepts only visits in its own future.
export const YEAR = new Date().getFullYear() + 1;
export const YESTERDAY = `${YEAR}-03-07`;
export const TODAY = `${YEAR}-03-08`;
export const TOMORROW = `${YEAR}-03-09`;

/** Returns the timestamp of the local `time` (HH:mm) on `day`. */
export function buildTimestamp(day, time) {
  return new Date(`${day}T${time}`).toISOString();
}

/** Renders the app on the Calendar tab, with the device's clock frozen at noon of `today`. */
export async function renderCalendar({ today = TODAY, ...seed } = {}) {
  const app = await renderApp(seed);
  app.services.setCurrentTime(new Date(buildTimestamp(today, '12:00')));
  // The sync measures the offset between the frozen clock and the server's.
  await app.sync();
  await openTab('Calendar');
  return app;
}

export async function selectDay(day) {
  await fireEvent.press(await screen.findByTestId(`day-${day}`));
}

export function countDots(day) {
  return within(screen.getByTestId(`day-${day}`)).queryAllByTestId('day-dot').length;
}

export function getVisitTitles() {
  return screen.queryAllByTestId('visit-title').map((title) => title.props.children);
}

export async function openVisit() {
  await fireEvent.press(await screen.findByTestId('visit-card'));
}

export async function pickRecord(fieldLabel, recordName) {
  await pressButton(fieldLabel);
  await selectOption(new RegExp(recordName));
}

export async function startNewVisit(property) {
  await pressButton('New visit');
  await pickRecord('Property', property.title);
}

export async function saveVisit() {
  await pressButton('Save');
  await waitFor(() => expect(screen.queryByLabelText('Duration')).toBeNull());
}

export async function fetchServerVisits(app) {
  await app.sync();
  const { data } = await app.account.api.listVisits();
  return data.items.map((visit) => ({ ...visit, startAt: new Date(visit.startAt).toISOString() }));
}
