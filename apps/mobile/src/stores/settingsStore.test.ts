import { flushPromises, StoreHarness } from '../../../../test/support/storeHarness';

let app;
const getSettings = () => app.stores.settings.getState().settings;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await new StoreHarness().launch();
});

it('keeps a change after a relaunch', async () => {
  app.stores.settings.getState().updateSettings({ ownEmail: 'cfo@example.com' });
  await flushPromises();
  await app.launch();
  expect(getSettings()).toMatchObject({ ownEmail: 'cfo@example.com', isAppLockEnabled: false });
});

it('turns the app lock on while the settings are unreadable', async () => {
  app.keyValueStore.unreadableKeys.add('preread:settings');
  await app.launch();
  expect(getSettings().isAppLockEnabled).toBe(true);
});
