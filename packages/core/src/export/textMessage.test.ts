import { buildVersion } from '../../../../test/support/recordBuilders';
import { buildTextMessage } from './textMessage';

const FLAG = { text: '4.2M', reason: 'Not found in notes' };

test('the subject is the title followed by "– memo"', () => {
  expect(buildTextMessage(buildVersion()).subject).toBe('Revenue reached 4.2M – memo');
});

test('the body is the title, then each heading with its text', () => {
  expect(buildTextMessage(buildVersion()).body).toBe(
    'Revenue reached 4.2M\n\nSummary\nRevenue was 4.2M in March.',
  );
});

test('open flags end the body, each listed once', () => {
  const { body } = buildTextMessage(buildVersion({ flags: [FLAG, FLAG] }));
  expect(body.split('\n\n').at(-1)).toBe('To check\n• “4.2M” – Not found in notes');
});

test("the heading of the flags is in the memo's language", () => {
  const { body } = buildTextMessage(buildVersion({ flags: [FLAG], language: 'de' }));
  expect(body).toContain('\nZu prüfen\n');
});

test('a section that the author emptied is omitted', () => {
  const { body } = buildTextMessage(buildVersion({ sections: [{ heading: 'Risks', body: '' }] }));
  expect(body).toBe('Revenue reached 4.2M');
});
