import type { DoorfolioApi } from './api/generated';
import type { Client } from './api/generated/client';
import type { BillingService } from './billing/billingService';
import type { SqlDatabase } from './database/sqlDatabase';
import type { DeviceServices } from './device/deviceServices';

/** Everything that an entry point hands to App. */
export interface AppServices extends DeviceServices {
  /** Without a trailing slash. */
  apiBaseUrl: string;
  database: SqlDatabase;
  createBillingService: (api: DoorfolioApi, client: Client) => BillingService;
}
