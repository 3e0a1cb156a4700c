import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { Share } from 'react-native';
import { mailComposer, shareSheet } from './sharing';

jest.mock('expo-mail-composer', () => ({ composeAsync: jest.fn(), isAvailableAsync: jest.fn() }));

const MESSAGE = { subject: 'Q3 update – memo', body: 'Revenue was 4.2M.' };

beforeEach(() => {
  isAvailableAsync.mockResolvedValue(true);
  composeAsync.mockResolvedValue({ status: 'sent' });
});

test('composeEmail prefills the recipient, subject and body', async () => {
  await mailComposer.composeEmail(MESSAGE, 'cfo@example.com');
  expect(composeAsync).toHaveBeenLastCalledWith({ ...MESSAGE, recipients: ['cfo@example.com'] });
});

test('composeEmail resolves to true when the author discards the draft', async () => {
  composeAsync.mockResolvedValue({ status: 'cancelled' });
  expect(await mailComposer.composeEmail(MESSAGE, null)).toBe(true);
});

test('composeEmail resolves to false with no mail account', async () => {
  isAvailableAsync.mockResolvedValue(false);
  expect(await mailComposer.composeEmail(MESSAGE, null)).toBe(false);
});

test('composeEmail resolves to false when the composer throws', async () => {
  composeAsync.mockRejectedValue(new Error('No activity found.'));
  expect(await mailComposer.composeEmail(MESSAGE, null)).toBe(false);
});

test("shareText passes the subject in each platform's field", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await shareSheet.shareText(MESSAGE);
  expect(share).toHaveBeenCalledWith(
    { title: MESSAGE.subject, message: MESSAGE.body },
    { subject: MESSAGE.subject },
  );
});
