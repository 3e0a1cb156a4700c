import { convertPastedTranscript } from './convertPastedTranscript';

const TRANSCRIPT = 'WEBVTT\n\n1\n00:00:01.000 --> 00:00:03.000\nAna: Cash is 2M.\n';

test('converts a transcript pasted between typed lines', () => {
  expect(convertPastedTranscript('before\n\n  after', `before${TRANSCRIPT}\n\n  after`)).toBe(
    'before\nAna: Cash is 2M.\nafter',
  );
});

test('converts a transcript pasted over a selection', () => {
  expect(convertPastedTranscript('old notes', TRANSCRIPT)).toBe('Ana: Cash is 2M.');
});

test('leaves a typed arrow and its spaces unchanged', () => {
  expect(convertPastedTranscript('users 10 -- ', 'users 10 --> ')).toBe('users 10 --> ');
});
