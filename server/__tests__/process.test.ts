import { type ChildProcess, execFileSync, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { symlinkSync } from 'node:fs';
import path from 'node:path';

import supertest from 'supertest';

import { CONTENT_KINDS } from '@domain/sync/content-kinds';
import { buildCommunityInput, getLinkToken, TEST_PASSWORD } from '@test/server/fixtures';
import { createPlainImage } from '@test/server/images';
import { VALID_INPUTS } from '@test/server/inputs';
import { connectLiveClient } from '@test/server/live-client';
import { spawnServerProcess } from '@test/server/server-process';
import { setUpTemporaryDirectories } from '@test/server/temporary-directory';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const OPERATOR_EMAIL = 'operator@example.org';

const createDirectory = setUpTemporaryDirectories();
const buildDirectory = createDirectory();
const childProcesses: ChildProcess[] = [];

beforeAll(() => {
  execFileSync(process.execPath, ['--import', 'tsx', 'scripts/build-server.ts', buildDirectory], {
    cwd: PROJECT_DIRECTORY,
  });
  symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(buildDirectory, 'node_modules'), 'junction');
});
afterEach(() => childProcesses.splice(0).forEach((child) => child.kill('SIGKILL')));

function runAdminCommand(dataDirectory: string, ...commandArguments: string[]) {
  const options = { env: { DATA_DIR: dataDirectory }, encoding: 'utf8' } as const;
  return spawnSync(process.execPath, [path.join(buildDirectory, 'admin.js'), ...commandArguments], options);
}

async function startServerProcess(dataDirectory: string) {
  const { child, url } = await spawnServerProcess(
    [path.join(buildDirectory, 'main.js')],
    { DATA_DIR: dataDirectory, PORT: '0' },
    (childProcess) => childProcesses.push(childProcess)
  );
  return { child, url, exited: once(child, 'exit'), client: supertest.agent(url) };
}

/** Goes from an empty data directory to an operator who is the admin of one community. */
async function startNewInstallation() {
  const dataDirectory = createDirectory();
  const server = await startServerProcess(dataDirectory);
  const { client } = server;
  await client.get('/communities').expect(200, { items: [] });

  const link = runAdminCommand(dataDirectory, 'operator-link', OPERATOR_EMAIL).stdout.trim().split('\n').at(-1);
  const reset = await client.post('/auth/reset-password').send({ token: getLinkToken(link), password: TEST_PASSWORD });
  const { accessToken } = reset.body;
  client.auth(accessToken, { type: 'bearer' });

  const created = await client
    .post('/communities')
    .send(buildCommunityInput({ adminEmail: OPERATOR_EMAIL }))
    .expect(201);
  await client
    .post('/invitations/accept')
    .send({ token: getLinkToken(created.body.invitationUrl) })
    .expect(200);
  return { ...server, dataDirectory, accessToken, communityId: created.body.id };
}

test.each(['news', 'alerts'] as const)(
  'kill -9 while writing %s loses nothing acknowledged, and replays broadcast only what was not stored',
  async (kind) => {
    const { child, exited, client, dataDirectory, accessToken, communityId } = await startNewInstallation();
    const listUrl = `/communities/${communityId}/${kind}`;
    const inputs = Array.from({ length: 10 }, () => ({ ...VALID_INPUTS[kind], id: randomUUID() }));
    const acknowledgedIds = [];

    await Promise.allSettled(
      inputs.map(async (input) => {
        await client.post(listUrl).send(input).expect(201);
        if (acknowledgedIds.push(input.id) === 3) child.kill('SIGKILL');
      })
    );
    await exited;

    const restarted = await startServerProcess(dataDirectory);
    const storedIds = (await restarted.client.get(listUrl)).body.items.map(({ id }) => id);
    expect(storedIds).toEqual(expect.arrayContaining(acknowledgedIds));

    const live = await connectLiveClient(restarted.url, [communityId]);
    for (const input of inputs) {
      const wasStored = storedIds.includes(input.id);
      await restarted.client
        .post(listUrl)
        .auth(accessToken, { type: 'bearer' })
        .send(input)
        .expect(wasStored ? 200 : 201);
      expect((await live.drainMessages()).length === 0).toBe(wasStored);
    }
  }
);

test('a backup taken while running restores the same content and pictures', async () => {
  const { client, dataDirectory, communityId } = await startNewInstallation();
  const communityUrl = `/communities/${communityId}`;
  const upload = await client
    .post(`${communityUrl}/media`)
    .attach('file', await createPlainImage().png().toBuffer(), 'a.png');
  for (const kind of CONTENT_KINDS) await client.post(`${communityUrl}/${kind}`).send(VALID_INPUTS[kind]).expect(201);
  const backupFile = path.join(createDirectory(), 'backup.sqlite');
  const restoredDirectory = createDirectory();

  expect(runAdminCommand(dataDirectory, 'backup', backupFile)).toMatchObject({ status: 0, stderr: '' });
  expect(runAdminCommand(restoredDirectory, 'restore', backupFile)).toMatchObject({ status: 0, stderr: '' });

  const restored = await startServerProcess(restoredDirectory);
  for (const url of [communityUrl, upload.body.url, ...CONTENT_KINDS.map((kind) => `${communityUrl}/${kind}`)]) {
    expect((await restored.client.get(url).expect(200)).body).toEqual((await client.get(url)).body);
  }
});

test('a restore is refused while the server is running', async () => {
  const dataDirectory = createDirectory();
  await startServerProcess(dataDirectory);
  const backupFile = path.join(createDirectory(), 'backup.sqlite');
  runAdminCommand(dataDirectory, 'backup', backupFile);

  expect(runAdminCommand(dataDirectory, 'restore', backupFile).stderr).toContain('Stop the server');
});

test('SIGTERM stops the server cleanly while a live connection is open', async () => {
  const { child, exited, url } = await startServerProcess(createDirectory());
  await connectLiveClient(url, []);

  child.kill('SIGTERM');

  const [exitCode] = await exited;
  expect(exitCode).toBe(0);
});

test('the built server runs its file worker', async () => {
  const { client, communityId } = await startNewInstallation();

  await client
    .post(`/communities/${communityId}/contacts/import`)
    .attach('file', Buffer.from('Name,Category\nVet,Animals'), 'contacts.csv')
    .expect(200, /"outcome":"new"/);
  await client.get(`/communities/${communityId}/export`).expect(200);
});

test('an unknown admin command prints the usage and fails', () => {
  expect(runAdminCommand(createDirectory(), 'help')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Usage'),
  });
});
