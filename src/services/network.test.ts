import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { startTestServices } from '@dev/jest/startTestServices';
import { getServerNow } from '@/stores/useServerTimeStore';
import { api } from './api';
import { downloadFile } from './download';
import { httpClient } from './httpClient';

// These tests use axios's own transport against a loopback server, so that timeouts and bytes are real.

const DOWNLOAD = { path: '/files/1', fileName: '계약서.pdf' };
let server: Server;

async function startServer(listener: RequestListener) {
  server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return startTestServices({ apiBaseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}` });
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

test('a call to a server that is not listening fails with the code offline', async () => {
  await startServer(() => {});
  await once(server.close(), 'close');

  await expect(api.get('/company')).rejects.toMatchObject({ code: 'offline' });
});

test('a call without a response fails with the code timeout', async () => {
  await startServer(() => {});
  const { timeout } = httpClient.defaults;
  httpClient.defaults.timeout = 50;

  await expect(api.get('/company')).rejects.toMatchObject({ code: 'timeout' });
  httpClient.defaults.timeout = timeout;
});

test("a response sets the app's clock to the server's", async () => {
  await startServer((_request, response) => response.setHeader('X-Server-Time', '2031-06-01T12:00:00Z').end());

  await api.get('/company');

  expect(getServerNow().toISOString()).toMatch(/^2031-06-01T12:00/);
});

test('a download writes the bytes of the response to the cache', async () => {
  const { fileSystem } = await startServer((_request, response) =>
    response.setHeader('Content-Type', 'application/pdf').end('%PDF-1.7'),
  );

  await downloadFile(DOWNLOAD);

  const [content] = jest.mocked(fileSystem.writeCacheFile).mock.calls[0]!;
  expect(content).toMatchObject({ name: '계약서.pdf', mimeType: 'application/pdf' });
  expect(Buffer.from(content.bytes).toString()).toBe('%PDF-1.7');
});

test('an error body is never cached as the file', async () => {
  const { fileSystem } = await startServer((_request, response) =>
    response.writeHead(403, { 'Content-Type': 'application/problem+json' }).end('{"code":"forbidden"}'),
  );

  await expect(downloadFile(DOWNLOAD)).rejects.toMatchObject({ code: 'forbidden' });
  expect(fileSystem.writeCacheFile).not.toHaveBeenCalled();
});

test("a proxy's HTML error page gives the code unknown", async () => {
  await startServer((_request, response) => response.writeHead(502, { 'Content-Type': 'text/html' }).end('<html>'));

  await expect(downloadFile(DOWNLOAD)).rejects.toMatchObject({ status: 502, code: 'unknown' });
});

test.each([
  ['a call', 'null', () => api.get('/company')],
  ['a download', '', () => downloadFile(DOWNLOAD)],
])("a proxy's JSON error gives %s the code unknown when its body is '%s'", async (_description, body, sendCall) => {
  await startServer((_request, response) => response.writeHead(502, { 'Content-Type': 'application/json' }).end(body));

  await expect(sendCall()).rejects.toMatchObject({ status: 502, code: 'unknown' });
});
