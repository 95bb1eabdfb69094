import { once } from 'node:events';
import http from 'node:http';
import { text } from 'node:stream/consumers';

import { WAIT_TIMEOUT_MS } from '../helpers/waitUntil';

/** Sends `path`, `body` and `headers` unmodified, which axios does not. The response body is text. */
export async function sendRawRequest(server, token, { method, path, body = '', headers = {} }) {
  const request = http.request(server.url, {
    method,
    path,
    signal: AbortSignal.timeout(WAIT_TIMEOUT_MS),
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'application/json',
      'Transfer-Encoding': 'chunked',
      ...headers,
    },
  });
  const [response] = await once(request.end(body), 'response');
  return { status: response.statusCode, headers: response.headers, body: await text(response) };
}
