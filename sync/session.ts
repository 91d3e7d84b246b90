import omitBy from 'lodash/omitBy';
import { createStore } from 'zustand/vanilla';

import type {
  DoorfolioApi,
  SessionResponse,
  SignInRequest,
  SignUpRequest,
} from '../services/api/generated';
import { AccountCache, type CacheState } from '../stores/accountCache';
import { getAgent } from '../utils/recordMaps';
import { eraseAccount, openAccount, type Account, type AccountDependencies } from './account';
import { selectUnsyncedCount } from './photoQueueState';

/** An agent whose token was rejected. Their cache and outbox stay on the device. */
export interface ExpiredAccount {
  agentId: string;
  email: string;
  unsyncedCount: number;
}

export interface SessionState {
  status: 'loading' | 'signedOut' | 'signedIn';
  /** Set only while signed in. */
  account: Account | null;
  expiredAccount: ExpiredAccount | null;
}

type SignUpFields = Pick<SignUpRequest, 'name' | 'email' | 'password' | 'slug'>;

/** Signs agents in and out, and opens and closes their accounts on this device. */
export class Session {
  readonly store = createStore<SessionState>(() => ({
    status: 'loading',
    account: null,
    expiredAccount: null,
  }));
  private expiryDeferralCount = 0;

  constructor(
    private readonly anonymousApi: DoorfolioApi,
    private readonly dependencies: AccountDependencies
  ) {}

  /** Resumes the session that is stored on the device. Makes no request and never rejects. */
  async restore(): Promise<void> {
    try {
      await this.loadStoredSession();
    } catch (error) {
      this.dependencies.device.crashReporter.reportError(error);
      this.store.setState({ status: 'signedOut' });
    }
  }

  async signUp(fields: SignUpFields): Promise<void> {
    const { device } = this.dependencies;
    const region = omitBy(device.getDeviceRegion(), (value) => value === null);
    const { data } = await this.anonymousApi.signUp({ body: { ...region, ...fields } });
    await this.startSession(data);
  }

  async signIn(fields: SignInRequest): Promise<void> {
    const { data } = await this.anonymousApi.signIn({ body: fields });
    await this.startSession(data);
  }

  /** Erases the signed-in or expired agent's data from the device, unsynced edits included. */
  async signOut(): Promise<void> {
    // Sign-out must work offline, so revocation is best effort; an unused token expires.
    void Promise.allSettled([this.store.getState().account?.api.signOut()]);
    await this.eraseSession();
  }

  async deleteAccount(): Promise<void> {
    await this.store.getState().account?.api.requestAccountDeletion();
    await this.eraseSession();
  }

  /** Ends the session that `token` belongs to, and keeps its outbox for the next sign-in. */
  expireToken(token: string): void {
    const { account } = this.store.getState();
    if (account?.token !== token || account.cache.isClosed || this.expiryDeferralCount > 0) {
      return;
    }
    const { tokenStorage, crashReporter } = this.dependencies.device;
    const expiredAccount = describeExpiredAccount(account.cache.getState());
    this.store.setState({ status: 'signedOut', account: null, expiredAccount });
    Promise.all([account.cache.close(), tokenStorage.deleteToken()]).catch(
      crashReporter.reportError
    );
  }

  /**
   * Keeps the session open despite a rejected token, so that an edit can still reach the outbox.
   * Returns the function that ends the deferral; the next rejected request then ends the session.
   */
  deferExpiry(): () => void {
    this.expiryDeferralCount += 1;
    return () => {
      this.expiryDeferralCount -= 1;
    };
  }

  /** Stops all writes to the device, and leaves the stored session as it is. */
  async close(): Promise<void> {
    await this.store.getState().account?.cache.close();
  }

  private async loadStoredSession(): Promise<void> {
    const { database, device } = this.dependencies;
    await database.migrate();
    const agentId = await database.readSessionAgentId();
    if (!agentId) {
      // The iOS keychain survives a reinstall, while the database does not.
      await device.tokenStorage.deleteToken();
      this.store.setState({ status: 'signedOut' });
      return;
    }
    const token = await device.tokenStorage.readToken();
    if (token) {
      await this.activateAccount(agentId, token);
      return;
    }
    const cache = await AccountCache.load(database, agentId);
    const expiredAccount = describeExpiredAccount(cache.getState());
    this.store.setState({ status: 'signedOut', expiredAccount });
  }

  private async startSession({ agent, token }: SessionResponse): Promise<void> {
    const { database, device } = this.dependencies;
    // An expired session leaves its reminders scheduled, and they may belong to another agent.
    await device.notifications.cancelAll();
    // In this order, a crash never leaves one agent's token beside another agent's session row.
    await device.tokenStorage.deleteToken();
    await database.saveSessionAgent(agent);
    await device.tokenStorage.saveToken(token);
    await this.activateAccount(agent.id, token);
  }

  private async activateAccount(agentId: string, token: string): Promise<void> {
    const account = await openAccount(this.dependencies, agentId, token);
    this.dependencies.device.crashReporter.setAgentId(agentId);
    this.store.setState({ status: 'signedIn', account, expiredAccount: null });
  }

  private async eraseSession(): Promise<void> {
    const { account, expiredAccount } = this.store.getState();
    const agentId = expiredAccount?.agentId ?? account?.agentId;
    try {
      await this.close();
      if (agentId) {
        await eraseAccount(this.dependencies, agentId);
      }
    } finally {
      this.dependencies.device.crashReporter.setAgentId(null);
      this.store.setState({ status: 'signedOut', account: null, expiredAccount: null });
    }
  }
}

function describeExpiredAccount(state: CacheState): ExpiredAccount {
  const { id, email } = getAgent(state.records);
  return { agentId: id, email, unsyncedCount: selectUnsyncedCount(state) };
}
