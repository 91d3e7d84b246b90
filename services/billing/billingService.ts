import type { DoorfolioApi, OfferResponse, SubscriptionResponse } from '../api/generated';

export type Offer = OfferResponse;
export type Subscription = SubscriptionResponse;

/** Rejects `purchase` when the agent backs out of it, which is not a failure to report. */
export class PurchaseCancelledError extends Error {
  override readonly name = 'PurchaseCancelledError';

  constructor(offerId: string) {
    super(`Purchase of offer ${offerId} was cancelled`);
  }
}

/** A method that fails rejects with a RequestError, whose message the app shows. */
export interface BillingService {
  getOffers: () => Promise<Offer[]>;
  /** Resolves with the plan now in force, which is unchanged while payment is pending. */
  purchase: (offerId: string) => Promise<Subscription>;
  restore: () => Promise<Subscription>;
  manage: () => Promise<Subscription>;
}

export async function fetchSubscription(api: DoorfolioApi): Promise<Subscription> {
  const { data: agent } = await api.getAgent();
  return { plan: agent.plan, expiresAt: agent.planExpiresAt };
}
