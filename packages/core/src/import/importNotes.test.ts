import * as fc from 'fast-check';
import { ImportError, importNotesFile, importNotesText } from './importNotes';

const ZOOM_TRANSCRIPT = `WEBVTT

1
00:00:01.000 --> 00:00:03.200
Ingrid Moe: Revenue closed at

2
00:00:03.200 --> 00:00:05.000
Ingrid Moe: 4.2M in the quarter.

3
00:00:05.500 --> 00:00:07.000
Tom Hale: The bank wants 30 days.
`;
const ZOOM_NOTES =
  'Ingrid Moe: Revenue closed at 4.2M in the quarter.\nTom Hale: The bank wants 30 days.';

function createFile(name, content) {
  const bytes = Buffer.from(content);
  return { name, byteCount: bytes.length, readBytes: async () => bytes };
}

describe('importNotesText', () => {
  test('keeps the speakers of a Zoom transcript and joins their cues', () => {
    expect(importNotesText(ZOOM_TRANSCRIPT)).toEqual({
      kind: 'transcript',
      text: ZOOM_NOTES,
      speakerCount: 2,
    });
  });

  test('reads Teams voice tags, identifiers and entities', () => {
    const teamsTranscript = `WEBVTT\n\nNOTE Confidence: 0.9\n\n0f8fad5b-d9cb-469f-a165-70867728950e/12-0\n0:0:1.0 --> 0:0:4.20 align:start\n<v Bj&#248;rn Lie>R&amp;D is <b>under</b>\nbudget, churn &lt; 3%.</v>`;
    expect(importNotesText(teamsTranscript).text).toBe(
      'Bjørn Lie: R&D is under budget, churn < 3%.',
    );
  });

  test('keeps a SubRip cue whose text is only a number', () => {
    const subRip =
      '1\n00:00:01,000 --> 00:00:02,000\nHeadcount is\n\n2\n00:00:02,000 --> 00:00:03,000\n42\n\n3\n00:00:03,000 --> 00:00:04,000\ntoday.';
    expect(importNotesText(subRip).text).toBe('Headcount is 42 today.');
  });

  test('keeps comparison signs that are not tags', () => {
    const subRip = '1\n00:00:01,000 --> 00:00:02,000\nchurn <3% and margin >40%';
    expect(importNotesText(subRip).text).toBe('churn <3% and margin >40%');
  });

  test('keeps text pasted around a transcript', () => {
    expect(importNotesText(`Call on Friday\n\n${ZOOM_TRANSCRIPT}\nAsk: approve 1M`).text).toBe(
      `Call on Friday\n${ZOOM_NOTES}\nAsk: approve 1M`,
    );
  });

  test('does not mistake a typed time range for a cue', () => {
    const notes = '12\n10:00 --> 11:30 outage';
    expect(importNotesText(notes)).toEqual({ kind: 'text', text: notes });
  });

  test('keeps every spoken word once and in order', () => {
    const cueTexts = fc.array(fc.stringMatching(/^[a-zæøå\d]{1,8}( [a-z\d]{1,8}){0,4}$/), {
      minLength: 1,
    });
    fc.assert(
      fc.property(cueTexts, (texts) => {
        const cues = texts.map(
          (text, index) => `${index + 1}\n00:00:01,000 --> 00:00:02,000\n${text}`,
        );
        expect(importNotesText(cues.join('\n\n')).text).toBe(texts.join(' '));
      }),
      { seed: 1 },
    );
  });
});

describe('importNotesFile', () => {
  test.each([
    ['a byte-order mark', 'call.vtt', `\uFEFF${ZOOM_TRANSCRIPT}`],
    ['CRLF line ends', 'call.vtt', ZOOM_TRANSCRIPT.replaceAll('\n', '\r\n')],
    ['CR line ends', 'call.vtt', ZOOM_TRANSCRIPT.replaceAll('\n', '\r')],
    ['an upper-case extension', 'CALL.VTT', ZOOM_TRANSCRIPT],
    ['a .txt extension', 'call.txt', ZOOM_TRANSCRIPT],
  ])('reads a transcript with %s', async (_variant, name, content) => {
    expect((await importNotesFile(createFile(name, content))).text).toBe(ZOOM_NOTES);
  });

  test.each([
    ['Latin-1 bytes', createFile('notes.txt', Buffer.from('møte i år', 'latin1')), /UTF-8/],
    ['UTF-16 bytes', createFile('notes.txt', Buffer.from('notes', 'utf16le')), /UTF-8/],
    ['another file type', createFile('notes.docx', 'text'), /\.txt, \.md, \.vtt and \.srt/],
    ['an empty file', createFile('notes.md', ' \n'), /no text/],
  ])('refuses %s and names the cause', async (_variant, file, expectedMessage) => {
    await expect(importNotesFile(file)).rejects.toThrow(expectedMessage);
  });

  test('refuses a file over 5 MB without reading it', async () => {
    const file = { name: 'notes.txt', byteCount: 5 * 1024 * 1024 + 1, readBytes: jest.fn() };
    await expect(importNotesFile(file)).rejects.toThrow('over 5 MB');
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  test('returns text or an ImportError for a corrupted file', async () => {
    const original = Buffer.from(ZOOM_TRANSCRIPT);
    await fc.assert(
      fc.asyncProperty(fc.nat(original.length), fc.uint8Array(), async (offset, insertedBytes) => {
        const bytes = Buffer.concat([
          original.subarray(0, offset),
          insertedBytes,
          original.subarray(offset),
        ]);
        const result = await importNotesFile(createFile('call.vtt', bytes)).catch((error) => error);
        expect(result instanceof ImportError || result.text.length > 0).toBe(true);
      }),
      { seed: 2 },
    );
  });
});
