export interface Offer {
  id: string;
  title: string;
  price: number;
  currency: string;
  periodMonths: number;
}

export interface PlanStatus {
  plan: 'free' | 'premium';
  expiresAt: string | null;
}

/** Rejects `purchase` when the agent backs out of it, which is not a failure to report. */
export class PurchaseCancelledError extends Error {
  constructor(offerId: string) {
    super(`Purchase of offer ${offerId} was cancelled`);
    this.name = 'PurchaseCancelledError';
  }
}

export interface BillingService {
  getOffers(): Promise<Offer[]>;
  /** Resolves with the plan now in force, which is still `free` while payment is pending. */
  purchase(offerId: string): Promise<PlanStatus>;
  restore(): Promise<PlanStatus>;
  manage(): Promise<PlanStatus>;
}
