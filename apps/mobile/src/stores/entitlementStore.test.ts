import { BillingError } from '@/services';
import {
  buildProEntitlement,
  flushPromises,
  NO_ENTITLEMENT,
  StoreHarness,
} from '../../../../test/support/storeHarness';

const DAY_MS = 24 * 60 * 60 * 1000;

let app;
const getEntitlement = () => app.stores.entitlement.getState();

async function launchOfflineWithCachedPro(durationMs) {
  app.storeEntitlement = buildProEntitlement(durationMs);
  await app.launch();
  app.storeEntitlement = null;
  await app.launch();
}

beforeEach(async () => {
  jest.useFakeTimers();
  app = await new StoreHarness().launch();
});

describe('verification', () => {
  it.each([
    ['launch', () => app.launch()],
    ['foreground', () => app.lifecycle.emit('active')],
    ['a store update', () => app.billingUpdates.emit()],
    ['reconnection', () => app.connectivity.emit(false).then(() => app.connectivity.emit(true))],
  ])('runs on %s', async (_, trigger) => {
    app.storeEntitlement = buildProEntitlement();
    await trigger();
    expect(getEntitlement().isPro).toBe(true);
  });

  it('revokes Pro after a refund', async () => {
    await getEntitlement().purchaseProduct('monthly');
    app.storeEntitlement = NO_ENTITLEMENT;
    await app.billingUpdates.emit();
    expect(getEntitlement().isPro).toBe(false);
  });

  it('ignores a stale answer that arrives after a purchase', async () => {
    let resolveVerify;
    jest
      .spyOn(app.billing, 'verify')
      .mockReturnValueOnce(new Promise((resolve) => (resolveVerify = resolve)));
    const purchase = getEntitlement().purchaseProduct('monthly');
    await app.lifecycle.emit('active');
    await purchase;
    resolveVerify(NO_ENTITLEMENT);
    await flushPromises();
    expect(getEntitlement().isPro).toBe(true);
  });
});

describe('offline', () => {
  it.each([1, 365])(
    'trusts the cache for %i days, until expiresAt, while the app is open',
    async (dayCount) => {
      await launchOfflineWithCachedPro(dayCount * DAY_MS);
      await jest.advanceTimersByTimeAsync(dayCount * DAY_MS - 1);
      expect(getEntitlement().isPro).toBe(true);
      await jest.advanceTimersByTimeAsync(1);
      expect(getEntitlement().isPro).toBe(false);
    },
  );

  it('expires on foreground when expiresAt passed while the app was suspended', async () => {
    await launchOfflineWithCachedPro(DAY_MS);
    jest.setSystemTime(Date.now() + DAY_MS);
    await app.lifecycle.emit('active');
    expect(getEntitlement().isPro).toBe(false);
  });

  it('keeps the cache when Restore cannot reach the store', async () => {
    await launchOfflineWithCachedPro(DAY_MS);
    expect(await getEntitlement().restorePurchases()).toBe('unavailable');
    expect(getEntitlement().isPro).toBe(true);
  });

  it('loads the products when the connection returns', async () => {
    app.storeEntitlement = null;
    await app.connectivity.emit(false);
    await getEntitlement().loadProducts();
    expect(getEntitlement().productsStatus).toBe('unavailable');
    app.storeEntitlement = NO_ENTITLEMENT;
    await app.connectivity.emit(true);
    expect(getEntitlement()).toMatchObject({
      productsStatus: 'loaded',
      products: [{ id: 'monthly' }],
    });
  });
});

describe('purchases', () => {
  it.each(['cancelled', 'failed', 'unavailable'])('grants nothing when "%s"', async (code) => {
    jest.spyOn(app.billing, 'purchase').mockRejectedValue(new BillingError(code));
    expect(await getEntitlement().purchaseProduct('monthly')).toBe(code);
    expect(getEntitlement()).toMatchObject({ isPro: false, activeOperation: null });
  });

  it('grants Pro when a pending purchase is approved', async () => {
    jest.spyOn(app.billing, 'purchase').mockRejectedValue(new BillingError('pending'));
    await getEntitlement().purchaseProduct('monthly');
    expect(getEntitlement()).toMatchObject({ isPro: false, isPurchasePending: true });
    app.storeEntitlement = buildProEntitlement();
    await app.billingUpdates.emit();
    expect(getEntitlement()).toMatchObject({ isPro: true, isPurchasePending: false });
  });

  it('starts one purchase on a double tap', async () => {
    const outcomes = [
      getEntitlement().purchaseProduct('monthly'),
      getEntitlement().purchaseProduct('monthly'),
    ];
    expect(await Promise.all(outcomes)).toEqual(['purchased', 'cancelled']);
  });

  it('says when there is nothing to restore', async () => {
    expect(await getEntitlement().restorePurchases()).toBe('nothingToRestore');
  });
});
