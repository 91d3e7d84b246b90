import { buildAgent } from '../../tests/support/builders';
import { getEffectivePlan } from './plans';

it.each([
  ['2027-03-01T12:00:01Z', 'premium'],
  ['2027-03-01T12:00:00Z', 'free'],
  [null, 'premium'],
])(
  'treats premium with planExpiresAt %s as %s at 2027-03-01 12:00',
  (planExpiresAt, expectedPlan) => {
    const agent = buildAgent({ plan: 'premium', planExpiresAt });

    expect(getEffectivePlan(agent, new Date('2027-03-01T12:00:00Z'))).toBe(expectedPlan);
  }
);
