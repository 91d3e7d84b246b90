import { randomUUID } from 'node:crypto';

import { addDays } from 'date-fns/addDays';

import { buildNewAgent } from '../../dev/memoryServer/newAgent';
import type { Operation } from '../../utils/outbox/operations';
import type {
  Address,
  Agent,
  Enquiry,
  Lead,
  Photo,
  Property,
  Shortlist,
  Visit,
} from '../../utils/records';

const AGENT_ID = '00000000-0000-4000-8000-000000000001';
const TIMESTAMP = '2026-01-01T12:00:00.000Z';

function buildRecordBase() {
  return { id: randomUUID(), agentId: AGENT_ID, createdAt: TIMESTAMP, updatedAt: TIMESTAMP };
}

export function buildAgent(fields: Partial<Agent> = {}): Agent {
  return {
    ...buildNewAgent({ name: 'Ana Souza', email: 'ana@example.com', slug: 'ana-souza' }),
    id: AGENT_ID,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...fields,
  };
}

export function buildPhoto(fields: Partial<Photo> = {}): Photo {
  const id = randomUUID();
  const storageKey = `${id.replaceAll('-', '')}.jpg`;
  return {
    id,
    storageKey,
    url: `https://doorfolio.example/media/${storageKey}`,
    width: 1600,
    height: 1200,
    order: 0,
    uploadState: 'uploaded',
    ...fields,
  };
}

type PropertyFields = Partial<Omit<Property, 'address'> & { address: Partial<Address> }>;

export function buildProperty({
  address,
  transaction = 'sale',
  ...fields
}: PropertyFields = {}): Property {
  return {
    ...buildRecordBase(),
    slug: 'garden-flat-k3f9',
    publicUrl: 'https://doorfolio.example/@ana-souza/garden-flat-k3f9',
    title: 'Garden flat',
    description: '',
    propertyType: 'apartment',
    transaction,
    salePrice: transaction === 'sale' || transaction === 'both' ? 500_000 : null,
    rentPrice: transaction === 'rent' || transaction === 'both' ? 2500 : null,
    currency: 'BRL',
    areaM2: 80,
    bedrooms: 2,
    bathrooms: 1,
    parking: 1,
    address: {
      street: 'Rua das Flores',
      number: '120',
      neighbourhood: 'Savassi',
      city: 'Belo Horizonte',
      state: 'MG',
      postalCode: '30140-000',
      ...address,
    },
    showFullAddress: false,
    status: 'active',
    photos: [buildPhoto()],
    publishedAt: fields.status === 'draft' ? null : TIMESTAMP,
    ...fields,
  };
}

export function buildLead(fields: Partial<Lead> = {}): Lead {
  return {
    ...buildRecordBase(),
    name: 'João Conceição',
    phone: '+5531988887777',
    email: null,
    interest: 'buy',
    status: 'new',
    propertyIds: [],
    notes: '',
    followUpOn: null,
    purchaseBudget: null,
    rentBudget: null,
    propertyTypes: [],
    minBedrooms: null,
    neighbourhoods: [],
    ...fields,
  };
}

export function buildVisit(fields: Partial<Visit> = {}): Visit {
  return {
    ...buildRecordBase(),
    propertyId: randomUUID(),
    propertyTitle: null,
    leadId: null,
    startAt: addDays(new Date(), 1).toISOString(),
    durationMin: 60,
    status: 'scheduled',
    notes: '',
    ...fields,
  };
}

export function buildEnquiry(fields: Partial<Enquiry> = {}): Enquiry {
  return {
    ...buildRecordBase(),
    leadId: randomUUID(),
    propertyId: null,
    propertyTitle: null,
    name: 'João Conceição',
    phone: '+5531988887777',
    email: null,
    message: 'Is it still available?',
    isRead: false,
    ...fields,
  };
}

export function buildShortlist(fields: Partial<Shortlist> = {}): Shortlist {
  return {
    ...buildRecordBase(),
    leadId: randomUUID(),
    propertyIds: [],
    token: 'shortlist-token',
    isRevoked: false,
    answers: [],
    ...fields,
  };
}

export function buildOperation(fields: Partial<Operation> = {}): Operation {
  return {
    id: randomUUID(),
    kind: 'update',
    recordType: 'lead',
    recordId: randomUUID(),
    recordName: '',
    fields: {},
    editedAt: new Date().toISOString(),
    internalErrorCount: 0,
    refusal: null,
    ...fields,
  };
}
