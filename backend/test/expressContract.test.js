import { once } from 'node:events';
import { describe } from 'node:test';
import { createApp } from '../src/app.js';
import { testContentContract } from './support/contentContract.js';

describe('the Express service', () => {
  testContentContract(async (contentDirectory) => {
    const server = createApp({ contentDirectory }).listen(0, '127.0.0.1');
    await once(server, 'listening');
    return { port: server.address().port, stop: () => server.close() };
  });
});
