import { randomUUID } from 'node:crypto';

import { buildProfileUrl } from '../../utils/publicUrls';
import type { Agent } from '../../utils/records';
import { PUBLIC_BASE_URL } from './memoryAccount';

/** The record of an agent who has just signed up in Brazil. */
export function buildNewAgent(fields: Pick<Agent, 'name' | 'email' | 'slug'>): Agent {
  const createdAt = new Date().toISOString();
  return {
    ...fields,
    id: randomUUID(),
    publicUrl: buildProfileUrl(PUBLIC_BASE_URL, fields.slug),
    photoStorageKey: null,
    photoUrl: null,
    bio: '',
    phone: null,
    licenceNumber: '',
    theme: { primary: '#0A6FB0', accent: '#01E8AD', mode: 'light' },
    countryCode: 'BR',
    currency: 'BRL',
    timeZone: 'America/Sao_Paulo',
    locale: 'en',
    plan: 'free',
    planExpiresAt: null,
    upgradeRequestedAt: null,
    deletionRequestedAt: null,
    createdAt,
    updatedAt: createdAt,
  };
}
