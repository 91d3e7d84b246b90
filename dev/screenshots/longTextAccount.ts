import { randomUUID } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import type { APIRequestContext } from 'playwright-core';

import type { AgentUpdate, LeadCreate, PropertyCreate } from '../../services/api/generated';
import samplePhotos from '../fakes/samplePhotos.json';
import { createEmptyAccount, createSession, type Credentials } from './accounts';

const FREE_PROPERTY_LIMIT = 10;
const NEIGHBOURHOOD = 'Condomínio Residencial Alphaville Lagoa dos Ingleses';

const AGENT: AgentUpdate = {
  name: 'Maximiliana Albuquerque de Vasconcelos Bittencourt Figueiredo',
  phone: '+5531999990000',
  licenceNumber: 'CRECI-MG 123.456-F / CNAI 98.765',
};

const PROPERTY: PropertyCreate = {
  title: 'Cobertura duplex mobiliada com piscina aquecida, vista panorâmica e spa completo',
  propertyType: 'apartment',
  transaction: 'both',
  salePrice: 1_234_567_890.5,
  rentPrice: 1_250_000.75,
  areaM2: 125_000.55,
  bedrooms: 99,
  bathrooms: 99,
  parking: 99,
  address: {
    street: 'Avenida Presidente Juscelino Kubitschek de Oliveira',
    number: '12345, bloco B',
    neighbourhood: NEIGHBOURHOOD,
    city: 'São Sebastião do Rio Preto',
    state: 'Minas Gerais',
    postalCode: '34018-000',
  },
};

const LEAD = {
  name: 'João Pedro da Conceição Vasconcelos Figueiredo de Albuquerque Júnior',
  phone: '+5531988887777',
  email: 'joao.pedro.vasconcelos.figueiredo@incorporadora.example.com',
  interest: 'both',
  status: 'negotiating',
  purchaseBudget: 2_000_000_000,
  rentBudget: 1_500_000,
  neighbourhoods: [NEIGHBOURHOOD],
} satisfies LeadCreate;

/** Creates a free account at its property limit, with very long names, titles and prices. */
export async function createLongTextAccount(api: APIRequestContext): Promise<Credentials> {
  const credentials = await createEmptyAccount(api);
  const { token, agent } = await createSession(api, credentials);
  const options = { headers: { Authorization: `Bearer ${token}` }, failOnStatusCode: true };
  const propertyId = randomUUID();
  const leadId = randomUUID();
  const propertyIds = [propertyId];
  const visit = { propertyId, leadId, startAt: addMinutes(new Date(), 1), durationMin: 480 };

  await api.patch('/agent', { ...options, data: AGENT });
  for (let draftNumber = 1; draftNumber < FREE_PROPERTY_LIMIT; draftNumber += 1) {
    await api.post('/properties', { ...options, data: { title: `Lote ${draftNumber}` } });
  }
  await api.post('/properties', { ...options, data: { ...PROPERTY, id: propertyId } });
  await api.post(`/properties/${propertyId}/photos`, {
    ...options,
    multipart: await buildPhotoForm(),
  });
  await api.patch(`/properties/${propertyId}`, { ...options, data: { status: 'active' } });
  await api.post('/leads', { ...options, data: { ...LEAD, id: leadId, propertyIds } });
  await api.post('/visits', { ...options, data: visit });
  await api.post('/shortlists', { ...options, data: { leadId, propertyIds } });
  // The enquiry has no message.
  await api.post(`/@${agent.slug}/enquiries`, {
    form: { name: LEAD.name, phone: LEAD.phone, propertyId },
    failOnStatusCode: true,
  });
  return credentials;
}

async function buildPhotoForm(): Promise<FormData> {
  const photoResponse = await fetch(samplePhotos.facade);
  const form = new FormData();
  form.append('file', await photoResponse.blob(), 'photo.jpg');
  return form;
}
