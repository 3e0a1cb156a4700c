import {
  BillingError,
  type Billing,
  type Product,
  type StoreEntitlement,
  type System,
} from '@/services';
import type { StoreBillingModule, StorePurchase } from '../../modules/store-billing';
import { resolveWithin } from '../timing';

const PLANS: readonly Pick<Product, 'id' | 'period'>[] = [
  { id: 'app.preread.memo.pro.monthly', period: 'month' },
  { id: 'app.preread.memo.pro.yearly', period: 'year' },
];
const PRODUCT_IDS = PLANS.map(({ id }) => id);
const MANAGEMENT_URLS = {
  ios: 'https://apps.apple.com/account/subscriptions',
  android: 'https://play.google.com/store/account/subscriptions?package=app.preread.memo',
};
const QUERY_TIMEOUT_MS = 20_000;
/** Play reports no expiry, so each successful check is trusted for this long. */
const PLAY_VALIDITY_MS = 7 * 24 * 60 * 60 * 1000;
const NOT_ENTITLED: StoreEntitlement = { isPro: false, productId: null, expiresAt: null };

interface BillingHost {
  store: StoreBillingModule;
  platform: System['platform'];
  openUrl(url: string): Promise<void>;
}

function buildEntitlement(purchases: readonly StorePurchase[]): StoreEntitlement {
  const [latestPurchase] = purchases
    .filter(({ productId, isPending }) => !isPending && PRODUCT_IDS.includes(productId))
    .map((purchase) => ({ expiresAtMs: Date.now() + PLAY_VALIDITY_MS, ...purchase }))
    .sort((first, second) => second.expiresAtMs - first.expiresAtMs);
  if (!latestPurchase) return NOT_ENTITLED;
  const { productId, expiresAtMs } = latestPurchase;
  return { isPro: true, productId, expiresAt: new Date(expiresAtMs).toISOString() };
}

function throwBillingError(error: unknown): never {
  const code = error instanceof Object && 'code' in error ? error.code : undefined;
  throw new BillingError(code === 'cancelled' || code === 'unavailable' ? code : 'failed');
}

/** A query that fails or times out is `unavailable`, never an empty answer. */
async function awaitQuery<Item>(query: Promise<Item[]>): Promise<Item[]> {
  const items = await resolveWithin(query, QUERY_TIMEOUT_MS);
  if (items === null) throw new BillingError('unavailable');
  return items;
}

export function createBilling({ store, platform, openUrl }: BillingHost): Billing {
  function grantPurchases(purchases: readonly StorePurchase[]): StoreEntitlement {
    // Play refunds a purchase left unacknowledged for three days. Each `verify` retries this.
    store.finishPurchases().catch(() => undefined);
    return buildEntitlement(purchases);
  }

  async function verify(): Promise<StoreEntitlement> {
    return grantPurchases(await awaitQuery(store.getPurchases()));
  }

  return {
    verify,

    async getProducts() {
      const products = await awaitQuery(store.getProducts(PRODUCT_IDS));
      return PLANS.flatMap((plan) => {
        const product = products.find(({ id }) => id === plan.id);
        return product ? [{ ...product, period: plan.period }] : [];
      });
    },

    async purchase(productId) {
      const purchases = await store.purchaseProduct(productId).catch(throwBillingError);
      const entitlement = grantPurchases(purchases);
      if (entitlement.isPro) return entitlement;
      throw new BillingError(purchases.some(({ isPending }) => isPending) ? 'pending' : 'failed');
    },

    async restore() {
      await store.syncPurchases().catch(throwBillingError);
      return verify();
    },

    openSubscriptionManagement: () => openUrl(MANAGEMENT_URLS[platform]).catch(throwBillingError),

    subscribe(listener) {
      const subscription = store.addListener('onPurchasesChanged', listener);
      return () => subscription.remove();
    },
  };
}
