import { once } from 'node:events';
import { connect } from 'node:net';
import { expect, it } from 'vitest';
import {
  createApiClient,
  createDialogue,
  createReport,
  LINE,
} from '../support/api-client.js';
import { startDeployment } from './start-deployment.js';

const VALID_BODY_BY_PATH = {
  '/voice/line': { ...LINE, language: 'en' },
  '/voice/dialogue': { ...createDialogue(['Yes.', 'No.']), language: 'en' },
  '/voice/ideas': { language: 'en' },
  '/reports': createReport({ transcriptText: 'Words.' }),
};
const GET_PATHS = ['/manifest', '/media/a.m4a', '/quota', '/health'];
const MALFORMED_BODIES = [
  '',
  '{"text":',
  'null',
  '[]',
  '['.repeat(30_000) + ']'.repeat(30_000),
  new Uint8Array([0xff, 0xfe, 0]),
];
const INVALID_VALUES = [
  null,
  1e308,
  true,
  [],
  {},
  [null, null],
  'a'.repeat(5000),
];
const UNUSUAL_TEXTS = [
  'a\0b\ud83d\x01 999S',
  '<break time="99s"/> [[h@loU]] &lt;',
  '-o /dev/null --help %s%n',
  'a'.repeat(200),
  `a${'\u0301'.repeat(199)}`,
  '9'.repeat(60),
  'ﷺ ㍿ 𠮷 ー っ ㅋㅋ ॐ Ω Ж ½',
  'a あ 가 ب क '.repeat(6),
];

it('refuses a malformed body with 400 on every route, and charges nothing', async () => {
  const { servers } = await startDeployment();
  const client = createApiClient(servers[0].origin);

  for (const [path, validBody] of Object.entries(VALID_BODY_BY_PATH)) {
    const invalidBodies = Object.keys(validBody).flatMap(field =>
      INVALID_VALUES.map(value =>
        JSON.stringify({ ...validBody, [field]: value }),
      ),
    );
    for (const body of [...MALFORMED_BODIES, ...invalidBodies]) {
      const { status } = await client.request(path, { method: 'POST', body });
      expect.soft(status, `${path} ${body.slice(0, 200)}`).toBe(400);
    }
  }

  expect((await client.getQuota()).used).toBe(0);
});

it('speaks unusual text with every engine', async () => {
  const { servers } = await startDeployment();

  await Promise.all(
    ['en', 'tr'].map(async (language, index) => {
      const client = createApiClient(servers[index]!.origin);
      for (const text of UNUSUAL_TEXTS) {
        const { body } = await client.post('/voice/line', {
          ...LINE,
          text,
          language,
        });
        expect
          .soft(body.transcript?.[0].text ?? body.code, language)
          .toBe(text);
      }
    }),
  );
});

it('refuses oversized and broken HTTP on every route without a 5xx', async () => {
  const { servers } = await startDeployment();
  const [server] = servers;
  const client = createApiClient(server.origin);

  /** Returns the response's status. */
  async function sendRawRequest(target: string, headers: string, body = '') {
    const socket = connect(server.port, '127.0.0.1').setEncoding('latin1');
    socket.write(
      `${target} HTTP/1.1\r\nHost: localhost\r\nContent-Type: application/json\r\nX-Install-Id: ${client.installId}\r\n${headers}\r\n\r\n${body}`,
    );
    const [response] = await once(socket, 'data');
    socket.destroy();
    return Number(response.split(' ')[1]);
  }

  const largeChunk = `${(70_000).toString(16)}\r\n${'a'.repeat(70_000)}\r\n`;
  for (const path of Object.keys(VALID_BODY_BY_PATH)) {
    const target = `POST ${path}`;
    const statuses = [
      await sendRawRequest(target, 'Content-Length: 50000000'),
      await sendRawRequest(target, 'Transfer-Encoding: chunked', largeChunk),
      await sendRawRequest(
        target,
        'Transfer-Encoding: chunked',
        '1\r\n{\r\nnot a size\r\n',
      ),
      await sendRawRequest(target, 'Content-Length: -1'),
      await sendRawRequest(target, `X-Large: ${'a'.repeat(20_000)}`),
    ];
    expect.soft(statuses, target).toEqual([413, 413, 400, 400, 431]);
  }
  for (const path of GET_PATHS) {
    const statuses = [
      await sendRawRequest(
        `GET ${path}%00%ff%?expires=%&signature=%00`,
        'Range: bytes=9-1',
      ),
      await sendRawRequest(`GET ${path}?${'a'.repeat(20_000)}`, 'Accept: */*'),
      await sendRawRequest(`GET ${path}`, 'Not a header'),
      await sendRawRequest(`DELETE ${path}`, 'Accept: */*'),
    ];
    expect
      .soft(
        statuses.filter(status => status < 400 || status >= 500),
        path,
      )
      .toEqual([]);
  }

  expect((await client.request('/health')).status).toBe(200);
  server.child.kill('SIGTERM');
  const { exitCode, stdout, stderr } = await server.result;
  expect({ exitCode, stderr }).toEqual({ exitCode: 0, stderr: '' });
  expect(
    stdout.split('\n').filter(line => line.includes('"status":500')),
  ).toEqual([]);
});
