import { buildOperation } from '../../tests/support/builders';
import { findSendableOperation } from './operations';
import { applyOutboxChanges, planDiscard, planEnqueue } from './outboxChanges';

const refusal = { status: 422, code: 'invalid_input', message: 'Refused.', fieldErrors: {} };

function enqueueOperation(operations, operation) {
  return applyOutboxChanges(operations, planEnqueue(operations, operation));
}

it('retries a refused edit when its record is saved again unchanged', () => {
  const refusedEdit = buildOperation({ recordId: 'lead', fields: { notes: 'Has a dog' }, refusal });

  const operations = enqueueOperation([refusedEdit], buildOperation({ recordId: 'lead' }));

  expect(operations).toMatchObject([{ fields: { notes: 'Has a dog' }, refusal: null }]);
});

it('keeps the edits that waited behind a corrected one', () => {
  const queuedOperations = [
    buildOperation({ recordId: 'lead', fields: { name: '' }, refusal }),
    buildOperation({ recordId: 'lead', fields: { notes: 'Has a dog' } }),
  ];
  const correction = buildOperation({ recordId: 'lead', fields: { name: 'João' } });

  const operations = enqueueOperation(queuedOperations, correction);

  expect(operations).toMatchObject([{ fields: { name: 'João', notes: 'Has a dog' } }]);
});

it('keeps PATCH-only fields out of a corrected create', () => {
  const target = { recordType: 'property', recordId: 'property' };
  const create = buildOperation({ ...target, kind: 'create', fields: { title: '' }, refusal });
  const correction = buildOperation({ ...target, fields: { title: 'Loft', photoOrder: ['a'] } });

  const [correctedCreate] = enqueueOperation([create], correction);

  expect(correctedCreate.fields).toEqual({ title: 'Loft' });
});

it('sends a new lead before the older visit that was corrected to reference it', () => {
  const target = { recordType: 'visit', recordId: 'visit' };
  const visitCreate = buildOperation({ ...target, kind: 'create', refusal });
  const leadCreate = buildOperation({ kind: 'create', recordId: 'lead' });
  const correction = buildOperation({ ...target, fields: { leadId: 'lead' } });

  const operations = enqueueOperation([visitCreate, leadCreate], correction);

  expect(findSendableOperation(operations)).toBe(leadCreate);
});

it("removes a discarded property from a lead's queued links", () => {
  const create = buildOperation({ kind: 'create', recordType: 'property', refusal });
  const leadEdit = buildOperation({ fields: { propertyIds: [create.recordId, 'other'] } });
  const queuedOperations = [create, leadEdit];

  const operations = applyOutboxChanges(queuedOperations, planDiscard(queuedOperations, create));

  expect(operations).toMatchObject([{ fields: { propertyIds: ['other'] } }]);
});
