import { once } from 'node:events';
import http from 'node:http';
import { buffer } from 'node:stream/consumers';

/** Unlike fetch, this sends the path and the headers as given and does not decompress the body. */
export async function sendRequest(port, path, { method = 'GET', headers } = {}) {
  const [response] = await once(
    http.request({ host: '127.0.0.1', port, path, method, headers, agent: false }).end(),
    'response',
  );
  return { status: response.statusCode, headers: response.headers, body: await buffer(response) };
}
