import { createFakeNativeEvents } from '../../../../test/support/fakeNativeEvents';
import { createBilling } from './createBilling';

const MONTHLY_ID = 'app.preread.memo.pro.monthly';
const YEARLY_ID = 'app.preread.memo.pro.yearly';
const PLAY_PURCHASE = { productId: MONTHLY_ID, isPending: false };
const NOT_ENTITLED = { isPro: false, productId: null, expiresAt: null };

function buildAppStorePurchase(productId, expiresAt) {
  return { productId, isPending: false, expiresAtMs: Date.parse(expiresAt) };
}

function buildNativeError(code) {
  return Object.assign(new Error('Native call failed.'), { code });
}

function createHarness(platform = 'ios') {
  const store = {
    ...createFakeNativeEvents(),
    getProducts: jest.fn(async () => []),
    purchaseProduct: jest.fn(async () => [PLAY_PURCHASE]),
    getPurchases: jest.fn(async () => []),
    finishPurchases: jest.fn(async () => {}),
    syncPurchases: jest.fn(async () => {}),
  };
  const openUrl = jest.fn(async () => {});
  return { store, openUrl, billing: createBilling({ store, platform, openUrl }) };
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-03-01T12:00:00.000Z') }));
afterEach(() => jest.useRealTimers());

describe('getProducts', () => {
  test("lists monthly before yearly, with the store's prices", async () => {
    const { billing, store } = createHarness();
    store.getProducts.mockResolvedValue([
      { id: YEARLY_ID, title: 'Pro yearly', price: '799 kr' },
      { id: MONTHLY_ID, title: 'Pro monthly', price: '99 kr' },
    ]);
    expect(await billing.getProducts()).toEqual([
      { id: MONTHLY_ID, title: 'Pro monthly', price: '99 kr', period: 'month' },
      { id: YEARLY_ID, title: 'Pro yearly', price: '799 kr', period: 'year' },
    ]);
  });

  test('rejects with unavailable when the store cannot be reached', async () => {
    const { billing, store } = createHarness();
    store.getProducts.mockRejectedValue(buildNativeError('ERR_UNEXPECTED'));
    await expect(billing.getProducts()).rejects.toMatchObject({ code: 'unavailable' });
  });
});

describe('verify', () => {
  test('uses the latest App Store expiry', async () => {
    const { billing, store } = createHarness();
    store.getPurchases.mockResolvedValue([
      buildAppStorePurchase(MONTHLY_ID, '2027-03-20T00:00:00.000Z'),
      buildAppStorePurchase(YEARLY_ID, '2028-02-01T00:00:00.000Z'),
    ]);
    expect(await billing.verify()).toEqual({
      isPro: true,
      productId: YEARLY_ID,
      expiresAt: '2028-02-01T00:00:00.000Z',
    });
  });

  test('trusts a Play purchase for seven days from the check', async () => {
    const { billing, store } = createHarness('android');
    store.getPurchases.mockResolvedValue([PLAY_PURCHASE]);
    expect((await billing.verify()).expiresAt).toBe('2027-03-08T12:00:00.000Z');
  });

  test.each([
    ['no purchase', []],
    ['a pending purchase', [{ ...PLAY_PURCHASE, isPending: true }]],
    ['another product', [{ ...PLAY_PURCHASE, productId: 'app.preread.memo.other' }]],
  ])('grants nothing for %s', async (_, purchases) => {
    const { billing, store } = createHarness();
    store.getPurchases.mockResolvedValue(purchases);
    expect(await billing.verify()).toEqual(NOT_ENTITLED);
  });

  test.each([
    ['fails', () => Promise.reject(buildNativeError('failed'))],
    ['hangs', () => new Promise(() => {})],
  ])('rejects with unavailable when the query %s', async (_, getPurchases) => {
    const { billing, store } = createHarness();
    store.getPurchases.mockImplementation(getPurchases);
    const outcome = billing.verify().catch((error) => error.code);
    await jest.runAllTimersAsync();
    expect(await outcome).toBe('unavailable');
  });

  test('retries the acknowledgement', async () => {
    const { billing, store } = createHarness('android');
    store.finishPurchases.mockRejectedValueOnce(buildNativeError('unavailable'));
    await billing.purchase(MONTHLY_ID);
    await billing.verify();
    expect(store.finishPurchases).toHaveBeenCalledTimes(2);
  });

  test('never prompts for a login', async () => {
    const { billing, store } = createHarness();
    await billing.verify();
    expect(store.syncPurchases).not.toHaveBeenCalled();
  });
});

describe('purchase', () => {
  test("grants Pro before the store's purchase list includes it", async () => {
    const { billing } = createHarness();
    expect(await billing.purchase(MONTHLY_ID)).toMatchObject({
      isPro: true,
      productId: MONTHLY_ID,
    });
  });

  test('grants Pro when the acknowledgement fails', async () => {
    const { billing, store } = createHarness('android');
    store.finishPurchases.mockRejectedValue(buildNativeError('unavailable'));
    expect((await billing.purchase(MONTHLY_ID)).isPro).toBe(true);
  });

  test('rejects with pending while the payment awaits approval', async () => {
    const { billing, store } = createHarness();
    store.purchaseProduct.mockResolvedValue([{ productId: MONTHLY_ID, isPending: true }]);
    await expect(billing.purchase(MONTHLY_ID)).rejects.toMatchObject({ code: 'pending' });
  });

  test.each([
    ['cancelled', 'cancelled'],
    ['unavailable', 'unavailable'],
    ['ERR_UNEXPECTED', 'failed'],
  ])('converts native error %s to %s', async (nativeCode, code) => {
    const { billing, store } = createHarness();
    store.purchaseProduct.mockRejectedValue(buildNativeError(nativeCode));
    await expect(billing.purchase(MONTHLY_ID)).rejects.toMatchObject({
      name: 'BillingError',
      code,
    });
  });
});

describe('restore', () => {
  test('finds a purchase that only synchronisation reveals', async () => {
    const { billing, store } = createHarness();
    store.syncPurchases.mockImplementation(async () => {
      store.getPurchases.mockResolvedValue([buildAppStorePurchase(YEARLY_ID, '2028-02-01')]);
    });
    expect((await billing.restore()).productId).toBe(YEARLY_ID);
  });

  test('rejects with cancelled when the login is dismissed', async () => {
    const { billing, store } = createHarness();
    store.syncPurchases.mockRejectedValue(buildNativeError('cancelled'));
    await expect(billing.restore()).rejects.toMatchObject({ code: 'cancelled' });
  });
});

test('subscribe forwards store updates until it is cancelled', () => {
  const { billing, store } = createHarness();
  const listener = jest.fn();
  const unsubscribe = billing.subscribe(listener);
  store.emit('onPurchasesChanged');
  unsubscribe();
  store.emit('onPurchasesChanged');
  expect(listener).toHaveBeenCalledTimes(1);
});

test.each([
  ['ios', 'apps.apple.com'],
  ['android', 'play.google.com'],
])('openSubscriptionManagement on %s opens %s', async (platform, hostname) => {
  const { billing, openUrl } = createHarness(platform);
  await billing.openSubscriptionManagement();
  expect(new URL(openUrl.mock.lastCall[0]).hostname).toBe(hostname);
});
