import { buildLead } from '../../tests/support/builders';
import { groupLeadsByUrgency } from './leadGroups';

const TODAY = '2027-03-10';

it('orders the groups as follow-ups, enquiries and other leads', () => {
  const [otherLead, enquiryLead] = [buildLead(), buildLead()];
  const dueLead = buildLead({ followUpOn: TODAY });
  const unreadCounts = new Map([[enquiryLead.id, 1]]);

  const groups = groupLeadsByUrgency([otherLead, enquiryLead, dueLead], unreadCounts, TODAY);

  expect(groups).toEqual([
    { name: 'followUps', items: [dueLead] },
    { name: 'enquiries', items: [enquiryLead] },
    { name: 'others', items: [otherLead] },
  ]);
});

it('lists a due lead with an unread enquiry once', () => {
  const lead = buildLead({ followUpOn: TODAY });

  const groups = groupLeadsByUrgency([lead], new Map([[lead.id, 1]]), TODAY);

  expect(groups.flatMap((group) => group.items)).toEqual([lead]);
});
