import type { CreateApiClient } from '../services/api/apiClient';
import { DoorfolioApi } from '../services/api/generated';
import type { Client } from '../services/api/generated/client';
import type { LocalDatabase } from '../services/database/localDatabase';
import type { DeviceServices } from '../services/device/deviceServices';
import { AccountCache } from '../stores/accountCache';
import { Outbox } from './outbox';
import { PhotoQueue } from './photoQueue';
import { createRecordActions, type RecordActions } from './recordActions';
import { ShareQueue } from './shareQueue';
import { SyncEngine } from './syncEngine';

/**
 * Everything that belongs to one session. Nothing in it is reused by the next session, so a
 * request that outlives a sign-out cannot read or write another agent's data.
 */
export interface Account {
  agentId: string;
  token: string;
  api: DoorfolioApi;
  /** The HTTP client under `api`, for requests whose route is not fixed in the SDK. */
  client: Client;
  cache: AccountCache;
  syncEngine: SyncEngine;
  outbox: Outbox;
  recordActions: RecordActions;
  photoQueue: PhotoQueue;
  shareQueue: ShareQueue;
}

export interface AccountDependencies {
  device: DeviceServices;
  database: LocalDatabase;
  createApiClient: CreateApiClient;
  onPlanLimit: (message: string) => void;
}

/** Loads the agent's cache from disk. Makes no request. */
export async function openAccount(
  { device, database, createApiClient, onPlanLimit }: AccountDependencies,
  agentId: string,
  token: string
): Promise<Account> {
  const { crashReporter, createUuid, getCurrentTime } = device;
  const client = createApiClient(token);
  const api = new DoorfolioApi({ client });
  const cache = await AccountCache.load(database, agentId);
  const syncEngine = new SyncEngine({
    api,
    client,
    cache,
    crashReporter,
    getCurrentTime,
    onPlanLimit,
  });
  const outbox = new Outbox(cache, syncEngine, device);
  const recordActions = createRecordActions({ cache, outbox, syncEngine, createUuid });
  const photoQueue = new PhotoQueue({
    agentId,
    api,
    cache,
    syncEngine,
    recordActions,
    device,
    onPlanLimit,
  });
  const shareQueue = new ShareQueue({ api, cache, syncEngine, device });
  return {
    agentId,
    token,
    api,
    client,
    cache,
    syncEngine,
    outbox,
    recordActions,
    photoQueue,
    shareQueue,
  };
}

/** Removes everything that the device stores for the agent. Close the agent's cache first. */
export async function eraseAccount(
  { device, database }: AccountDependencies,
  agentId: string
): Promise<void> {
  await device.tokenStorage.deleteToken();
  await database.eraseAccount(agentId);
  await device.notifications.cancelAll();
  device.photoFiles.deleteAgentPhotos(agentId);
  device.fileDownloads.deleteDownloads();
}
