import {
  buildAgent,
  buildEnquiry,
  buildLead,
  buildOperation,
  buildPhoto,
  buildProperty,
  buildShortlist,
  buildVisit,
} from '../../tests/support/builders';
import { applyRecordWrites, buildRecordWrite, EMPTY_RECORD_MAPS } from '../recordMaps';
import { getDisplayedRecords } from './displayedRecords';

function buildRecordMaps(recordsByType) {
  const writes = Object.entries({ agent: buildAgent(), ...recordsByType }).map(
    ([recordType, record]) => buildRecordWrite(recordType, record)
  );
  return applyRecordWrites(EMPTY_RECORD_MAPS, writes);
}

/** Returns `record` as it is displayed while `operation` is pending. */
function getDisplayedRecord(recordType, record, operation) {
  const serverRecords = buildRecordMaps({ [recordType]: record });
  return getDisplayedRecords(serverRecords, [operation], EMPTY_RECORD_MAPS)[recordType].get(
    record.id
  );
}

function editProperty(property, fields) {
  const operation = buildOperation({ recordType: 'property', recordId: property.id, fields });
  return getDisplayedRecord('property', property, operation);
}

describe('a pending edit', () => {
  it('changes only the address parts that it names', () => {
    const property = buildProperty();

    const { address } = editProperty(property, { address: { city: 'Recife' } });

    expect(address).toEqual({ ...property.address, city: 'Recife' });
  });

  it("leaves the server's record unchanged", () => {
    const property = buildProperty({ address: { city: 'Salvador' } });

    editProperty(property, { address: { city: 'Recife' } });

    expect(property.address.city).toBe('Salvador');
  });

  it('replaces a list whole', () => {
    const lead = buildLead({ propertyIds: ['a', 'b'] });
    const operation = buildOperation({ recordId: lead.id, fields: { propertyIds: ['c'] } });

    expect(getDisplayedRecord('lead', lead, operation).propertyIds).toEqual(['c']);
  });

  it('reorders photos, ignoring unknown ids and appending omitted ones', () => {
    const property = buildProperty({ photos: ['a', 'b', 'c'].map((id) => buildPhoto({ id })) });

    const { photos } = editProperty(property, { photoOrder: ['c', 'unknown', 'b'] });

    expect(photos.map(({ id }) => id)).toEqual(['c', 'b', 'a']);
  });

  it('keeps its record object when an unrelated edit is queued', () => {
    const lead = buildLead();
    const serverRecords = buildRecordMaps({ lead });
    const operation = buildOperation({ recordId: lead.id, fields: { notes: 'Has a dog' } });
    const before = getDisplayedRecords(serverRecords, [operation], EMPTY_RECORD_MAPS);

    const after = getDisplayedRecords(serverRecords, [operation, buildOperation()], before);

    expect(after.lead.get(lead.id)).toBe(before.lead.get(lead.id));
  });
});

describe('a pending property deletion', () => {
  const deletion = buildOperation({ kind: 'delete', recordType: 'property', recordName: 'Loft' });
  const propertyId = deletion.recordId;

  it.each([
    ['lead', buildLead],
    ['shortlist', buildShortlist],
  ])('unlinks a %s', (recordType, buildRecord) => {
    const record = buildRecord({ propertyIds: [propertyId, 'other'] });

    expect(getDisplayedRecord(recordType, record, deletion).propertyIds).toEqual(['other']);
  });

  it('unlinks an enquiry', () => {
    const enquiry = buildEnquiry({ propertyId });

    expect(getDisplayedRecord('enquiry', enquiry, deletion).propertyId).toBeNull();
  });

  it('cancels a future visit and keeps the title', () => {
    expect(getDisplayedRecord('visit', buildVisit({ propertyId }), deletion)).toMatchObject({
      propertyId: null,
      propertyTitle: 'Loft',
      status: 'cancelled',
    });
  });

  it('keeps the status of a past visit', () => {
    const visit = buildVisit({ propertyId, startAt: '2020-01-01T10:00:00Z' });

    expect(getDisplayedRecord('visit', visit, deletion).status).toBe('scheduled');
  });
});

describe('a pending lead deletion', () => {
  const deletion = buildOperation({ kind: 'delete', recordType: 'lead' });
  const leadId = deletion.recordId;

  it('keeps the visit without its lead', () => {
    const visit = buildVisit({ leadId });

    expect(getDisplayedRecord('visit', visit, deletion)).toEqual({ ...visit, leadId: null });
  });

  it.each([
    ['enquiry', buildEnquiry],
    ['shortlist', buildShortlist],
  ])("removes the lead's %s", (recordType, buildRecord) => {
    expect(getDisplayedRecord(recordType, buildRecord({ leadId }), deletion)).toBeUndefined();
  });
});
