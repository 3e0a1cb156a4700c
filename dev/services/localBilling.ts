import type { StoreApi } from 'zustand';
import { type Billing, BillingError, type Product, type StoreEntitlement } from '@/services';
import type { SwitchValues } from '../switches';

const DAY_MS = 24 * 60 * 60 * 1000;
const PERIOD_MS = { month: 30 * DAY_MS, year: 365 * DAY_MS };
const PRODUCTS = [
  { id: 'app.preread.memo.pro.monthly', title: 'Pro monthly', price: '$9.99', period: 'month' },
  { id: 'app.preread.memo.pro.yearly', title: 'Pro yearly', price: '$79.99', period: 'year' },
] as const satisfies Product[];

/** An in-memory app store. The dev panel and tests set its state through `switches`. */
export function createLocalBilling(
  switches: StoreApi<SwitchValues>,
  openSubscriptionManagement: () => Promise<void>,
): Billing {
  let purchasedProduct: Product = PRODUCTS[0];

  function assertStoreReachable() {
    const { network, subscription } = switches.getState();
    if (network === 'offline' || subscription === 'failing') throw new BillingError('unavailable');
  }

  async function getEntitlement(): Promise<StoreEntitlement> {
    assertStoreReachable();
    const { subscription } = switches.getState();
    if (subscription === 'none') return { isPro: false, productId: null, expiresAt: null };
    const isPro = subscription === 'active';
    const remainingMs = isPro ? PERIOD_MS[purchasedProduct.period] : -DAY_MS;
    return {
      isPro,
      productId: purchasedProduct.id,
      expiresAt: new Date(Date.now() + remainingMs).toISOString(),
    };
  }

  return {
    async getProducts() {
      assertStoreReachable();
      return [...PRODUCTS];
    },
    async purchase(productId) {
      assertStoreReachable();
      const { purchaseResult } = switches.getState();
      if (purchaseResult !== 'purchased') throw new BillingError(purchaseResult);
      const product = PRODUCTS.find(({ id }) => id === productId);
      if (!product) throw new BillingError('failed');
      purchasedProduct = product;
      switches.setState({ subscription: 'active' });
      return getEntitlement();
    },
    restore: getEntitlement,
    verify: getEntitlement,
    openSubscriptionManagement,
    subscribe: (listener) =>
      switches.subscribe((values, previousValues) => {
        if (values.subscription !== previousValues.subscription) listener();
      }),
  };
}
