import { StoreHarness } from '../../../../test/support/storeHarness';

it('shows a toast for its whole duration when it replaces another', () => {
  jest.useFakeTimers();
  const { toast } = new StoreHarness().stores;
  toast.getState().showToast('Copied');
  jest.advanceTimersByTime(3000);
  toast.getState().showToast('Saved', 'success');
  jest.advanceTimersByTime(3000);
  expect(toast.getState().toast).toMatchObject({ message: 'Saved', tone: 'success' });
  jest.advanceTimersByTime(1000);
  expect(toast.getState().toast).toBeNull();
});
