import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import http from 'node:http';
import { buffer, text } from 'node:stream/consumers';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { readConfig } from '../src/config/env.js';
import { sendRequest } from './support/http.js';
import { createPublishedProject } from './support/project.js';

const SERVER_PATH = fileURLToPath(new URL('../src/server.js', import.meta.url));

async function startServer(context, project) {
  const env = { INIT_CWD: project.directory, CONTENT_DIRECTORY: 'output', PORT: '0' };
  const child = spawn(process.execPath, [SERVER_PATH], { env });
  context.after(() => child.kill('SIGKILL'));
  const [startMessage] = await once(child.stdout, 'data');
  child.stdout.pause();
  return { child, port: Number(/:(\d+)$/m.exec(startMessage)[1]) };
}

test('resolves CONTENT_DIRECTORY from the directory where npm was run', async (context) => {
  const { port } = await startServer(context, await createPublishedProject());

  assert.equal((await sendRequest(port, '/catalogue.json')).status, 200);
});

test('logs nothing about requests', async (context) => {
  const { child, port } = await startServer(context, await createPublishedProject());
  const logs = Promise.all([text(child.stdout), text(child.stderr)]);

  for (const path of ['/catalogue.json', '/missing', '/%E0%A4%A']) await sendRequest(port, path);
  child.kill('SIGTERM');

  assert.deepEqual(await logs, ['', '']);
});

test('finishes a running download after SIGTERM and exits with status 0', async (context) => {
  const project = await createPublishedProject();
  const filePath = `sites/delphi/files/${'a'.repeat(32)}.mp4`;
  const sizeBytes = 30_000_000;
  writeFileSync(project.getOutputPath(filePath), Buffer.alloc(sizeBytes));
  const { child, port } = await startServer(context, project);
  const [response] = await once(http.get(`http://127.0.0.1:${port}/${filePath}`), 'response');

  child.kill('SIGTERM');
  const [body, [exitStatus]] = await Promise.all([buffer(response), once(child, 'exit')]);

  assert.deepEqual([body.length, exitStatus], [sizeBytes, 0]);
});

test('refuses to start without CONTENT_DIRECTORY', () => {
  assert.throws(() => readConfig({}), /Set CONTENT_DIRECTORY/);
});

test('refuses a CONTENT_DIRECTORY that does not exist', () => {
  assert.throws(() => readConfig({ CONTENT_DIRECTORY: 'missing-directory' }), /not a directory: .*missing-directory/);
});

test('refuses a PORT that is not a port number', () => {
  assert.throws(() => readConfig({ CONTENT_DIRECTORY: '.', PORT: 'http' }), /PORT must be an integer/);
});
