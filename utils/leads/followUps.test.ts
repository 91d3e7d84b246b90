import { buildLead } from '../../tests/support/builders';
import { findDueFollowUps, getFollowUpState, groupFollowUpsByDay } from './followUps';

const TODAY = '2027-03-10';

describe('getFollowUpState', () => {
  it.each([
    ['2027-03-09', 'overdue'],
    [TODAY, 'due'],
    ['2027-03-11', 'upcoming'],
  ])('reports %s as %s', (followUpOn, expected) => {
    expect(getFollowUpState(followUpOn, TODAY)).toBe(expected);
  });
});

describe('findDueFollowUps', () => {
  it('puts the longest overdue lead first', () => {
    const dueLead = buildLead({ followUpOn: TODAY });
    const overdueLead = buildLead({ followUpOn: '2026-12-31' });

    expect(findDueFollowUps([dueLead, overdueLead], TODAY)).toEqual([overdueLead, dueLead]);
  });

  it.each([null, '2027-03-11'])('omits a lead whose follow-up is %s', (followUpOn) => {
    expect(findDueFollowUps([buildLead({ followUpOn })], TODAY)).toEqual([]);
  });

  it('keeps the follow-up of a lost lead', () => {
    const lostLead = buildLead({ status: 'lost', followUpOn: TODAY });

    expect(findDueFollowUps([lostLead], TODAY)).toEqual([lostLead]);
  });
});

describe('groupFollowUpsByDay', () => {
  it('groups only the leads that have a follow-up', () => {
    const lead = buildLead({ followUpOn: TODAY });

    const leadsByDay = groupFollowUpsByDay([lead, buildLead({ followUpOn: null })]);

    expect(leadsByDay).toEqual({ [TODAY]: [lead] });
  });
});
