import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildLead, buildProperty, buildVisit } from '../support/builders';
import {
  buildTimestamp,
  countDots,
  fetchServerVisits,
  getVisitTitles,
  renderCalendar,
  selectDay,
  TODAY,
  TOMORROW,
  YEAR,
  YESTERDAY,
} from '../support/calendar';
import { pressButton, selectOption } from '../support/interactions';

function renderCalendarWithVisit(day, time) {
  const property = buildProperty({ title: 'Garden flat' });
  const visit = buildVisit({ propertyId: property.id, startAt: buildTimestamp(day, time) });
  return renderCalendar({ properties: [property], visits: [visit] });
}

describe('month view', () => {
  it('opens on today and says that nothing is planned', async () => {
    await renderCalendar();

    expect(screen.getByTestId(`day-${TODAY}`)).toBeSelected();
    expect(screen.getByText(/Nothing planned/)).toBeOnTheScreen();
  });

  it('puts a dot only on the day of a visit', async () => {
    await renderCalendarWithVisit(TOMORROW, '10:00');

    expect(countDots(TOMORROW)).toBe(1);
    expect(screen.getAllByTestId('day-dot')).toHaveLength(1);
  });

  it('counts the visits of a day in its accessible name', async () => {
    await renderCalendarWithVisit(TOMORROW, '10:00');

    expect(screen.getByTestId(`day-${TOMORROW}`)).toHaveAccessibleName(/March 9, 1 visit$/);
  });

  it('lists the visits of the selected day in start order', async () => {
    const flat = buildProperty({ title: 'Garden flat' });
    const house = buildProperty({ title: 'Beach house' });
    await renderCalendar({
      properties: [flat, house],
      visits: [
        buildVisit({ propertyId: flat.id, startAt: buildTimestamp(TOMORROW, '15:00') }),
        buildVisit({ propertyId: house.id, startAt: buildTimestamp(TOMORROW, '09:00') }),
        buildVisit({ propertyId: house.id, startAt: buildTimestamp(TODAY, '16:00') }),
      ],
    });

    await selectDay(TOMORROW);

    expect(getVisitTitles()).toEqual(['Beach house', 'Garden flat']);
  });

  it('shows the dots of the next month', async () => {
    await renderCalendarWithVisit(`${YEAR}-04-20`, '10:00');

    await pressButton('Next month');

    expect(countDots(`${YEAR}-04-20`)).toBe(1);
  });

  it('shows the previous month after a swipe to the right', async () => {
    await renderCalendar();

    await act(() =>
      fireGestureHandler(getByGestureTestId('month-swipe'), [
        { state: State.END, translationX: 120 },
      ])
    );

    expect(await screen.findByRole('heading', { name: `February ${YEAR}` })).toBeOnTheScreen();
  });

  it('returns from another month with Today', async () => {
    await renderCalendar();
    await pressButton('Previous month');

    await pressButton('Today');

    expect(screen.getByTestId(`day-${TODAY}`)).toBeSelected();
  });

  it("shows the month in the agent's language", async () => {
    await renderCalendar({ agent: { locale: 'pt-BR' } });

    await pressButton('Próximo mês');

    expect(screen.getByRole('heading', { name: `Abril de ${YEAR}` })).toBeOnTheScreen();
  });

  it("announces the month in the agent's language", async () => {
    await renderCalendar({ agent: { locale: 'pt-BR' } });

    await pressButton('Próximo mês');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(`abril ${YEAR}`);
  });
});

describe('follow-ups', () => {
  it('lists a follow-up on its day', async () => {
    await renderCalendar({ leads: [buildLead({ name: 'Márcia', followUpOn: TOMORROW })] });

    await selectDay(TOMORROW);

    expect(screen.getByText('Márcia')).toBeOnTheScreen();
  });

  it('lists an overdue follow-up on today', async () => {
    await renderCalendar({ leads: [buildLead({ name: 'Márcia', followUpOn: `${YEAR}-01-15` })] });

    expect(screen.getByText('Márcia')).toBeOnTheScreen();
  });
});

describe('visits that need an update', () => {
  it('keeps a visit in progress as scheduled', async () => {
    await renderCalendarWithVisit(TODAY, '11:30');

    expect(screen.getByTestId('visit-card')).toHaveTextContent(/Scheduled/);
  });

  it('marks a scheduled visit once its end time has passed', async () => {
    const app = await renderCalendarWithVisit(TODAY, '11:30');

    app.services.setCurrentTime(new Date(buildTimestamp(TODAY, '12:31')));
    await app.sync();

    expect(screen.getByTestId('visit-card')).toHaveTextContent(/Needs update/);
  });

  it('lists a visit of an earlier month under Needs update', async () => {
    await renderCalendarWithVisit(`${YEAR}-01-15`, '10:00');

    await selectOption('Needs update');

    expect(getVisitTitles()).toEqual(['Garden flat']);
  });

  it.each([
    ['Done', 'done'],
    ['No-show', 'no_show'],
    ['Cancelled', 'cancelled'],
  ])('saves the quick outcome %s', async (label, status) => {
    const app = await renderCalendarWithVisit(TODAY, '09:00');

    await pressButton(label);
    await screen.findByText(`Visit marked as “${label}”`);

    expect(await fetchServerVisits(app)).toMatchObject([{ status }]);
  });

  it('returns to the month after the last update', async () => {
    await renderCalendarWithVisit(YESTERDAY, '10:00');
    await selectOption('Needs update');

    await pressButton('Done');

    await waitFor(() => expect(screen.getByTestId(`day-${TODAY}`)).toBeSelected());
  });

  it('marks an outcome saved offline as pending', async () => {
    const app = await renderCalendarWithVisit(TODAY, '09:00');
    await app.goOffline();

    await pressButton('Done');

    expect(await screen.findByLabelText('Waiting to sync')).toBeOnTheScreen();
  });
});
