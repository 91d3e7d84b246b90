/**
 * @jest-environment ./tests/support/timeZoneEnvironment.ts
 * @jest-environment-options {"timeZone": "America/Sao_Paulo"}
 */
import { buildVisit } from '../../tests/support/builders';
import {
  findOverlappingVisits,
  groupVisitsByDay,
  isStartInPast,
  needsStatusUpdate,
} from './visitSchedule';

function parseTime(time: string) {
  return new Date(`2027-03-10T${time}-03:00`);
}

function buildHourVisit(startTime: string, overrides = {}) {
  const startAt = parseTime(startTime).toISOString();
  return buildVisit({ propertyId: 'property-1', startAt, durationMin: 60, ...overrides });
}

describe('groupVisitsByDay', () => {
  it('assigns a 21:30 visit to its local day', () => {
    const visit = buildHourVisit('21:30');

    expect(groupVisitsByDay([visit])).toEqual({ '2027-03-10': [visit] });
  });

  it('orders the visits of a day by start time', () => {
    const [earlyVisit, lateVisit] = [buildHourVisit('09:00'), buildHourVisit('15:00')];

    const visitsByDay = groupVisitsByDay([lateVisit, earlyVisit]);

    expect(visitsByDay['2027-03-10']).toEqual([earlyVisit, lateVisit]);
  });
});

describe('needsStatusUpdate', () => {
  it('is true for a scheduled visit that has ended', () => {
    expect(needsStatusUpdate(buildHourVisit('10:00'), parseTime('11:00'))).toBe(true);
  });

  it('is false while the visit is in progress', () => {
    expect(needsStatusUpdate(buildHourVisit('10:00'), parseTime('10:59'))).toBe(false);
  });

  it.each(['done', 'cancelled', 'no_show'])('is false for a past visit marked %s', (status) => {
    expect(needsStatusUpdate(buildHourVisit('10:00', { status }), parseTime('12:00'))).toBe(false);
  });
});

describe('isStartInPast', () => {
  it('accepts the current minute', () => {
    expect(isStartInPast(parseTime('10:00'), parseTime('10:00:59'))).toBe(false);
  });

  it('rejects the previous minute', () => {
    expect(isStartInPast(parseTime('09:59'), parseTime('10:00'))).toBe(true);
  });
});

describe('findOverlappingVisits', () => {
  const candidate = buildHourVisit('10:00');

  it.each([
    ['starts during the candidate', buildHourVisit('10:59')],
    ['ends during the candidate', buildHourVisit('09:01')],
    ['contains the candidate', buildHourVisit('08:00', { durationMin: 480 })],
    ['is at another property', buildHourVisit('10:00', { propertyId: 'property-2' })],
  ])('finds a visit that %s', (_description, visit) => {
    expect(findOverlappingVisits(candidate, [visit])).toEqual([visit]);
  });

  it.each([
    ['ends as the candidate starts', buildHourVisit('09:00')],
    ['starts as the candidate ends', buildHourVisit('11:00')],
    ['is cancelled', buildHourVisit('10:00', { status: 'cancelled' })],
    ['is the candidate itself', candidate],
  ])('ignores a visit that %s', (_description, visit) => {
    expect(findOverlappingVisits(candidate, [visit])).toEqual([]);
  });

  it('finds nothing for a cancelled candidate', () => {
    const cancelledVisit = buildHourVisit('10:00', { status: 'cancelled' });

    expect(findOverlappingVisits(cancelledVisit, [candidate])).toEqual([]);
  });
});
