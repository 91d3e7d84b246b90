import { randomUUID } from 'node:crypto';

import type { SessionResponse, SignInRequest, SignUpRequest } from '../../services/api/generated';
import { COLLECTION_PATHS } from '../../services/api/syncRequests';
import { RECORD_TYPES } from '../../utils/recordMaps';
import type { PlanLimits } from '../../utils/records';
import { buildNewAgent } from './newAgent';
import { buildErrorReply, type Reply, type ServerRequest } from './faultServer';
import { MemoryAccount } from './memoryAccount';
import {
  handleCollectionRequest,
  handlePhotoRequest,
  handleRecordRequest,
  NOT_FOUND_REPLY,
} from './recordRoutes';

const PLAN_LIMITS: PlanLimits[] = [
  { tier: 'free', maxProperties: 10, maxPhotosPerProperty: 10, termsText: 'Free plan.' },
  { tier: 'premium', maxProperties: 200, maxPhotosPerProperty: 30, termsText: 'Premium plan.' },
];

/**
 * The API's routes on in-memory data, to serve through a FaultServer in failure tests. It has no
 * validation, limits, cascades or conflict rules; those are tested against the real server.
 */
export class MemoryApi {
  readonly accounts: MemoryAccount[] = [];
  private readonly accountsByToken = new Map<string, MemoryAccount>();

  handleRequest(request: ServerRequest): Reply {
    const path = request.url.pathname;
    const token = request.headers.authorization?.replace('Bearer ', '') ?? '';
    switch (path) {
      case '/auth/signup':
        return this.signUp(JSON.parse(request.body.toString()));
      case '/auth/login':
        return this.signIn(JSON.parse(request.body.toString()));
      case '/auth/logout':
        this.accountsByToken.delete(token);
        return { status: 204 };
      case '/auth/forgot':
        return { status: 200, body: { message: 'If the account exists, a message was sent.' } };
      case '/auth/reset':
        // No mail is sent, so no code is valid.
        return buildErrorReply(422, 'invalid_recovery_code');
      case '/plan-limits':
        return { status: 200, body: PLAN_LIMITS };
      case '/stats/events':
        return { status: 204 };
    }
    if (path.startsWith('/slugs/')) {
      return this.checkSlug(path.replace('/slugs/', ''));
    }
    const account = this.accountsByToken.get(token);
    return account
      ? routeAccountRequest(request, account)
      : buildErrorReply(401, 'unauthenticated');
  }

  private signUp({ name, email, slug, password }: SignUpRequest): Reply {
    const account = new MemoryAccount(buildNewAgent({ name, email, slug }), password);
    this.accounts.push(account);
    return { status: 201, body: this.createSession(account) };
  }

  private signIn({ email, password }: SignInRequest): Reply {
    const account = this.accounts.find(({ agent }) => agent.email === email);
    return account?.password === password
      ? { status: 200, body: this.createSession(account) }
      : buildErrorReply(401, 'invalid_credentials');
  }

  private checkSlug(slug: string): Reply {
    const available = this.accounts.every(({ agent }) => agent.slug !== slug);
    return { status: 200, body: { slug, available } };
  }

  private createSession(account: MemoryAccount): SessionResponse {
    const token = randomUUID();
    this.accountsByToken.set(token, account);
    return { token, agent: account.agent };
  }
}

function routeAccountRequest(serverRequest: ServerRequest, account: MemoryAccount): Reply {
  const [, collection, id, subcollection, photoId] = serverRequest.url.pathname.split('/');
  if (collection === 'sync') {
    return { status: 200, body: account.getChanges(serverRequest.url.searchParams.get('cursor')) };
  }
  const recordType = RECORD_TYPES.find((type) => COLLECTION_PATHS[type] === `/${collection}`);
  if (!recordType) {
    return NOT_FOUND_REPLY;
  }
  const request = { ...serverRequest, account, recordType };
  if (recordType === 'agent') {
    return handleRecordRequest(request, account.agent.id);
  }
  if (!id) {
    return handleCollectionRequest(request);
  }
  if (!subcollection) {
    return handleRecordRequest(request, id);
  }
  return subcollection === 'photos' ? handlePhotoRequest(request, id, photoId) : NOT_FOUND_REPLY;
}
