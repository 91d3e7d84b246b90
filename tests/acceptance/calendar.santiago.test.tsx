/**
 * @jest-environment ./tests/support/timeZoneEnvironment.ts
 * @jest-environment-options {"timeZone": "America/Santiago", "customExportConditions": ["require", "react-native"]}
 */
import { screen } from '@testing-library/react-native';

import { buildProperty } from '../support/builders';
import {
  countDots,
  renderCalendar,
  saveVisit,
  selectDay,
  startNewVisit,
} from '../support/calendar';
import { pickTime } from '../support/dateFields';

const DAY_WITHOUT_MIDNIGHT = '2027-09-05';

it('selects a day that has no midnight', async () => {
  await renderCalendar({ today: '2027-09-01' });

  await selectDay(DAY_WITHOUT_MIDNIGHT);

  expect(screen.getByRole('heading', { name: 'Sunday, September 5' })).toBeOnTheScreen();
});

it('keeps a 10:00 visit at 10:00 on a day that has no midnight', async () => {
  const property = buildProperty();
  const app = await renderCalendar({ today: '2027-09-01', properties: [property] });
  // The server would refuse this fixed date once its own clock has passed it.
  await app.goOffline();

  await selectDay(DAY_WITHOUT_MIDNIGHT);
  await startNewVisit(property);
  await pickTime('Time', '10:00');
  await saveVisit();

  expect(countDots(DAY_WITHOUT_MIDNIGHT)).toBe(1);
  expect(screen.getByTestId('visit-card')).toHaveTextContent(/10:00\sAM – 11:00\sAM/);
});
