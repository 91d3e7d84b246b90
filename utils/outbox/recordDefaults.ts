import type { Agent, Lead, Property, Shortlist, SyncedRecord, Visit } from '../records';
import type { Operation } from './operations';

const PROPERTY_DEFAULTS = {
  slug: '',
  publicUrl: '',
  title: '',
  propertyType: 'apartment',
  transaction: null,
  salePrice: null,
  rentPrice: null,
  areaM2: null,
  bedrooms: 0,
  bathrooms: 0,
  parking: 0,
  address: { street: '', number: '', neighbourhood: '', city: '', state: '', postalCode: '' },
  showFullAddress: false,
  description: '',
  status: 'draft',
  photos: [],
  publishedAt: null,
} satisfies Partial<Property>;

const LEAD_DEFAULTS = {
  name: '',
  phone: null,
  email: null,
  interest: 'buy',
  propertyIds: [],
  status: 'new',
  notes: '',
  followUpOn: null,
  purchaseBudget: null,
  rentBudget: null,
  propertyTypes: [],
  minBedrooms: null,
  neighbourhoods: [],
} satisfies Partial<Lead>;

const VISIT_DEFAULTS = {
  propertyId: null,
  propertyTitle: null,
  leadId: null,
  durationMin: 60,
  status: 'scheduled',
  notes: '',
} satisfies Partial<Visit>;

const SHORTLIST_DEFAULTS = {
  leadId: '',
  propertyIds: [],
  token: '',
  isRevoked: false,
  answers: [],
} satisfies Partial<Shortlist>;

/** The values that a record shows for the fields that its pending create leaves to the server. */
export function buildDefaultRecord(
  create: Pick<Operation, 'recordType' | 'recordId' | 'editedAt'>,
  agent: Agent
): SyncedRecord {
  const { recordType, recordId, editedAt } = create;
  const base = { id: recordId, agentId: agent.id, createdAt: editedAt, updatedAt: editedAt };
  switch (recordType) {
    case 'property':
      return { ...base, ...PROPERTY_DEFAULTS, currency: agent.currency };
    case 'lead':
      return { ...base, ...LEAD_DEFAULTS };
    case 'visit':
      return { ...base, ...VISIT_DEFAULTS, startAt: editedAt };
    case 'shortlist':
      return { ...base, ...SHORTLIST_DEFAULTS };
    default:
      throw new Error(`recordType "${recordType}" has no create operation`);
  }
}
