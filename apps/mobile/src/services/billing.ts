import type { Entitlement } from '@preread/core/records';
import type { Unsubscribe } from './unsubscribe';

export interface Product {
  id: string;
  title: string;
  /** Localised by the store. */
  price: string;
  period: 'month' | 'year';
}

export type StoreEntitlement = Omit<Entitlement, 'lastVerifiedAt'>;

/** `unavailable` means that the store could not be asked, which differs from "not entitled". */
export type BillingErrorCode = 'unavailable' | 'cancelled' | 'pending' | 'failed';

export class BillingError extends Error {
  override readonly name = 'BillingError';
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode) {
    super(`Billing call failed with code "${code}".`);
    this.code = code;
  }
}

/** Every call rejects with `BillingError`. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<StoreEntitlement>;
  restore(): Promise<StoreEntitlement>;
  verify(): Promise<StoreEntitlement>;
  openSubscriptionManagement(): Promise<void>;
  /** Fires on a renewal, refund or approved pending purchase. The listener calls `verify`. */
  subscribe(listener: () => void): Unsubscribe;
}
