import { request as sendHttpRequest } from 'node:http';
import type { RequestHandler } from 'express';

/** Forwards each request to the next of the loopback `ports`, so that consecutive calls meet different processes. */
export function createRoundRobinProxy(ports: number[]): RequestHandler {
  let requestCount = 0;
  return (request, response, next) => {
    const { method, url: path, headers } = request;
    const port = ports[requestCount++ % ports.length];
    const upstreamRequest = sendHttpRequest({ host: '127.0.0.1', port, method, path, headers }, (upstreamResponse) => {
      upstreamResponse.pipe(response.writeHead(upstreamResponse.statusCode ?? 502, upstreamResponse.headers));
    });
    request.pipe(upstreamRequest).on('error', next);
  };
}
