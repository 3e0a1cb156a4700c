import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { ModelError } from '@preread/core/model';
import { BOARD_SLOTS, getMemoText, writeTestMemo } from '../../test/support/writeTestMemo';
import { createServerEngine } from '.';

const REQUEST = { instructions: 'Write.', prompt: 'Notes', maxOutputTokens: 100, temperature: 0.2 };
const COMPLETIONS_PATH = '/v1/chat/completions';
let server;

afterEach(() => {
  server?.closeAllConnections();
  server?.close();
});

/** Starts a server on loopback with one handler per path. Other paths answer 404. */
async function startMockServer(handlers) {
  const requests = [];
  server = createServer(async (request, response) => {
    requests.push({ path: request.url, body: JSON.parse((await readText(request)) || 'null') });
    if (handlers[request.url]) handlers[request.url](response);
    else response.writeHead(404).end();
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  return { engine: createServerEngine(`http://127.0.0.1:${server.address().port}`), requests };
}

function formatEvent(content, finishReason = null) {
  return `data: ${JSON.stringify({ choices: [{ delta: { content }, finish_reason: finishReason }] })}\n\n`;
}

function streamPieces(pieces, finishReason = 'stop') {
  const events = [...pieces.map((piece) => formatEvent(piece)), formatEvent(null, finishReason)];
  return { [COMPLETIONS_PATH]: (response) => response.end(`${events.join('')}data: [DONE]\n\n`) };
}

// The constructor throws, so these tests open no connection.
test.each([
  'http://model.invalid',
  'http://127.0.0.1.model.invalid',
  'http://localhost@model.invalid',
  'ftp://127.0.0.1',
  '127.0.0.1:8080',
])('the URL %s is refused', (url) => {
  expect(() => createServerEngine(url)).toThrow('must be a loopback URL');
});

test('the reply streams as cumulative text', async () => {
  const { engine } = await startMockServer(streamPieces(['Blå', 'bær']));
  const texts = [];
  const response = await engine.generateResponse({
    ...REQUEST,
    onText: (text) => texts.push(text),
  });
  expect(texts).toEqual(['Blå', 'Blåbær']);
  expect(response).toEqual({ text: 'Blåbær', isTruncated: false });
});

test('the finish reason "length" is a truncation', async () => {
  const { engine } = await startMockServer(streamPieces(['Cash is 4.'], 'length'));
  expect((await engine.generateResponse(REQUEST)).isTruncated).toBe(true);
});

test('guided output sends a JSON schema', async () => {
  const { engine, requests } = await startMockServer(streamPieces(['{}']));
  await engine.generateResponse({ ...REQUEST, fields: [{ name: 's1', type: 'integerArray' }] });
  expect(requests.at(-1).body.response_format).toMatchObject({
    type: 'json_schema',
    json_schema: {
      schema: {
        properties: { s1: { type: 'array', items: { type: 'integer' } } },
        required: ['s1'],
      },
    },
  });
});

test('a request over 4,096 tokens overflows before it is sent', async () => {
  const tokenize = (response) => response.end(JSON.stringify({ tokens: Array(4000).fill(1) }));
  const { engine, requests } = await startMockServer({ '/tokenize': tokenize });
  await expect(engine.generateResponse(REQUEST)).rejects.toEqual(new ModelError('contextOverflow'));
  expect(requests.map(({ path }) => path)).toEqual(['/tokenize']);
});

test.each([
  [
    "the server's context error",
    400,
    '{"error":{"type":"exceed_context_size_error"}}',
    'contextOverflow',
  ],
  ['a server error', 500, '', 'failed'],
  ['a stream without a finish reason', 200, formatEvent('Cash is'), 'failed'],
  ['a malformed event', 200, 'data: {"choices\n\n', 'failed'],
])('%s becomes a typed error', async (_, status, body, code) => {
  const { engine } = await startMockServer({
    [COMPLETIONS_PATH]: (response) => response.writeHead(status).end(body),
  });
  await expect(engine.generateResponse(REQUEST)).rejects.toEqual(new ModelError(code));
});

test('a redirect is not followed', async () => {
  const { engine, requests } = await startMockServer({
    [COMPLETIONS_PATH]: (response) => response.writeHead(307, { Location: '/other' }).end(),
  });
  await expect(engine.generateResponse(REQUEST)).rejects.toEqual(new ModelError('failed'));
  expect(requests.map(({ path }) => path)).not.toContain('/other');
});

test('cancel ends an open stream', async () => {
  const { engine } = await startMockServer({
    [COMPLETIONS_PATH]: (response) => response.write(formatEvent('Cash')),
  });
  const result = engine.generateResponse({ ...REQUEST, onText: () => engine.cancel() });
  await expect(result).rejects.toEqual(new ModelError('cancelled'));
});

test('a server that is loading its model is not ready', async () => {
  const { engine } = await startMockServer({
    '/health': (response) => response.writeHead(503).end(),
  });
  expect(await engine.getStatus()).toBe('notReady');
});

test('the writer produces a memo through the server', async () => {
  const properties = BOARD_SLOTS.map((text, index) => [`s${index + 1}`, text]);
  const { engine } = await startMockServer(
    streamPieces([...JSON.stringify(Object.fromEntries(properties))]),
  );
  expect(getMemoText(await writeTestMemo(engine))).toBe(BOARD_SLOTS.join('\n'));
});
