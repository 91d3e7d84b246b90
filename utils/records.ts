import type * as Api from '../services/api/generated/types.gen';

export type Agent = Api.AgentResponse;
export type Property = Api.PropertyResponse;
export type Photo = Property['photos'][number];
export type Address = Property['address'];
export type Lead = Api.LeadResponse;
export type Visit = Api.VisitResponse;
export type Enquiry = Api.EnquiryResponse;
export type Shortlist = Api.ShortlistResponse;
export type PlanLimits = Api.PlanLimitsResponse;

/** The record, POST body and PATCH body of each synchronized record type. */
interface RecordSchemas {
  agent: { record: Agent; create: never; update: Api.AgentUpdate };
  property: { record: Property; create: Api.PropertyCreate; update: Api.PropertyUpdate };
  lead: { record: Lead; create: Api.LeadCreate; update: Api.LeadUpdate };
  visit: { record: Visit; create: Api.VisitCreate; update: Api.VisitUpdate };
  enquiry: { record: Enquiry; create: never; update: Api.EnquiryUpdate };
  shortlist: { record: Shortlist; create: Api.ShortlistCreate; update: Api.ShortlistUpdate };
}

export type RecordType = keyof RecordSchemas;
export type CreatableRecordType = Exclude<RecordType, 'agent' | 'enquiry'>;
export type DeletableRecordType = Exclude<RecordType, 'agent'>;

export type RecordOf<T extends RecordType> = RecordSchemas[T]['record'];
export type SyncedRecord = RecordOf<RecordType>;
export type NewRecordFields<T extends CreatableRecordType> = Omit<RecordSchemas[T]['create'], 'id'>;
export type RecordChanges<T extends RecordType> = RecordSchemas[T]['update'];
