import { RequestError } from '../services/api/requestError';
import type { DoorfolioApi } from '../services/api/generated';
import type { Client } from '../services/api/generated/client';
import {
  fetchSubscription,
  PurchaseCancelledError,
  type BillingService,
  type Offer,
  type Subscription,
} from '../services/billing/billingService';

export interface FakeBillingOptions {
  outcome?: 'success' | 'cancellation' | 'failure';
  /** Makes purchases slow: each one waits for this promise before it reaches its outcome. */
  delay?: Promise<unknown>;
}

/** A store that takes no payment. Only the server's dev entry has the route that it calls. */
export class FakeBilling implements BillingService {
  constructor(
    private readonly api: DoorfolioApi,
    private readonly client: Client,
    private readonly options: FakeBillingOptions = {}
  ) {}

  async getOffers(): Promise<Offer[]> {
    return (await this.api.listOffers()).data.items;
  }

  async purchase(offerId: string): Promise<Subscription> {
    const { outcome = 'success', delay } = this.options;
    await delay;
    switch (outcome) {
      case 'success':
        return this.recordPurchase(offerId);
      case 'cancellation':
        throw new PurchaseCancelledError(offerId);
      case 'failure':
        throw new RequestError({
          status: null,
          code: 'payment_declined',
          message: 'The payment was declined.',
          fieldErrors: {},
        });
    }
  }

  restore(): Promise<Subscription> {
    return fetchSubscription(this.api);
  }

  manage(): Promise<Subscription> {
    return fetchSubscription(this.api);
  }

  private async recordPurchase(offerId: string): Promise<Subscription> {
    // Dev routes are not in the OpenAPI file, so the SDK has no method for this one.
    const { data } = await this.client.post<{ 200: Subscription }, unknown, true>({
      url: '/dev/purchases',
      security: [{ type: 'http', scheme: 'bearer' }],
      body: { offerId },
    });
    return data;
  }
}
