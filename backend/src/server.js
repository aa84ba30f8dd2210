import { once } from 'node:events';
import { createApp } from './app.js';
import { readConfig } from './config/env.js';

const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** Refuses new connections and lets running responses finish, for at most SHUTDOWN_TIMEOUT_MS. */
function stopServer(server) {
  server.close();
  setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS).unref();
  setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
}

try {
  const { contentDirectory, port } = readConfig(process.env);
  const server = createApp({ contentDirectory }).listen(port);
  await once(server, 'listening');
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stopServer(server));
  console.log(`Serving ${contentDirectory} at http://localhost:${server.address().port}`);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
