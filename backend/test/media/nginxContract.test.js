import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import net from 'node:net';
import { describe } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { testContentContract } from '../support/contentContract.js';
import { sendRequest } from '../support/http.js';
import { createTemporaryDirectory } from '../support/project.js';

async function findFreePort() {
  const server = net.createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** The shipped configuration with its port and root replaced, in one process that writes only below its prefix. */
function createConfiguration(port, contentDirectory) {
  const serverBlock = readFileSync(new URL('../../nginx/meandros.conf', import.meta.url), 'utf8')
    .replace('listen 80;', `listen 127.0.0.1:${port};`)
    .replace('/srv/meandros', contentDirectory);
  const temporaryPaths = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (name) => `${name}_temp_path ${name};`,
  );
  return `daemon off; master_process off; pid nginx.pid; events {} http { access_log off; ${temporaryPaths.join(' ')}\n${serverBlock} }`;
}

async function startNginx(contentDirectory) {
  const prefix = createTemporaryDirectory();
  const port = await findFreePort();
  writeFileSync(`${prefix}/nginx.conf`, createConfiguration(port, contentDirectory));

  // Debian installs nginx outside an ordinary user's PATH.
  const env = { PATH: `${process.env.PATH}:/usr/sbin` };
  const nginx = spawn('nginx', ['-p', prefix, '-c', 'nginx.conf', '-e', 'stderr'], {
    env,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  await once(nginx, 'spawn');
  while (!(await sendRequest(port, '/health').catch(() => undefined))) {
    if (nginx.exitCode !== null) throw new Error(`nginx exited with status ${nginx.exitCode}`);
    await sleep(20);
  }
  return { port, stop: () => nginx.kill() };
}

describe('nginx', () => testContentContract(startNginx));
