/**
 * @jest-environment ./tests/support/timeZoneEnvironment.ts
 * @jest-environment-options {"timeZone": "America/Sao_Paulo", "customExportConditions": ["require", "react-native"]}
 */
import { buildProperty } from '../support/builders';
import {
  countDots,
  fetchServerVisits,
  renderCalendar,
  saveVisit,
  selectDay,
  startNewVisit,
  YEAR,
} from '../support/calendar';
import { pickTime } from '../support/dateFields';

it('puts the dot of a 21:30 visit on the tapped day, although its UTC date is later', async () => {
  const property = buildProperty();
  const app = await renderCalendar({ properties: [property] });

  await selectDay(`${YEAR}-03-10`);
  await startNewVisit(property);
  await pickTime('Time', '21:30');
  await saveVisit();

  expect(await fetchServerVisits(app)).toMatchObject([{ startAt: `${YEAR}-03-11T00:30:00.000Z` }]);
  expect(countDots(`${YEAR}-03-10`)).toBe(1);
});
