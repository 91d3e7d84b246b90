import omit from 'lodash/omit';

import samplePhotos from '../../dev/fakes/samplePhotos.json';
import { uploadPropertyPhoto } from '../../services/api/uploads';

const SERVER_FIELDS = ['agentId', 'createdAt', 'updatedAt'];

export function buildPhotoFile() {
  const [, base64Text] = samplePhotos.facade.split(',');
  return new File([Buffer.from(base64Text, 'base64')], 'photo.jpg', { type: 'image/jpeg' });
}

/** Creates built records through the API, in the given order and with their own ids. */
export async function seedRecords(
  api,
  { properties = [], leads = [], visits = [], shortlists = [] }
) {
  for (const property of properties) {
    await seedProperty(api, property);
  }
  for (const lead of leads) {
    await api.createLead({ body: omit(lead, SERVER_FIELDS) });
  }
  for (const visit of visits) {
    await seedVisit(api, visit);
  }
  for (const shortlist of shortlists) {
    await seedShortlist(api, shortlist);
  }
}

async function seedProperty(api, { photos, status, ...fields }) {
  const path = { id: fields.id };
  const body = omit(fields, [...SERVER_FIELDS, 'slug', 'publicUrl', 'publishedAt']);
  await api.createProperty({ body });
  for (const photo of photos) {
    await uploadPropertyPhoto(api, {
      propertyId: fields.id,
      photoId: photo.id,
      file: buildPhotoFile(),
    });
  }
  if (status !== 'draft') {
    await api.updateProperty({ path, body: { status: 'active' } });
  }
  if (status === 'inactive') {
    await api.updateProperty({ path, body: { status } });
  }
}

async function seedVisit(api, visit) {
  await api.createVisit({
    body: omit(visit, [...SERVER_FIELDS, 'propertyTitle']),
    // The server accepts a past visit if it was booked before it started.
    headers: { 'X-Edited-At': visit.startAt },
  });
}

async function seedShortlist(api, { id, leadId, propertyIds, isRevoked }) {
  await api.createShortlist({ body: { id, leadId, propertyIds } });
  if (isRevoked) {
    await api.updateShortlist({ path: { id }, body: { isRevoked } });
  }
}
