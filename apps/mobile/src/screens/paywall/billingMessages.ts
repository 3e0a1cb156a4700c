import type { Product } from '@/services';
import type { PurchaseOutcome, RestoreOutcome } from '@/stores';

export const STORE_UNAVAILABLE = 'Store unavailable, try when connected.';
export const PURCHASE_PENDING =
  'Your purchase is pending. Pro starts as soon as the store confirms it.';

export const PURCHASE_ERRORS: Partial<Record<PurchaseOutcome, string>> = {
  unavailable: STORE_UNAVAILABLE,
  failed: "The purchase didn't go through. If you were charged, tap Restore.",
};

export const RESTORE_ERRORS: Partial<Record<RestoreOutcome, string>> = {
  unavailable: STORE_UNAVAILABLE,
  failed: "Your purchases couldn't be restored. Try again.",
  nothingToRestore: 'This store account has no active Pro subscription.',
};

export function formatPrice({ price, period }: Product): string {
  return `${price} a ${period}`;
}
