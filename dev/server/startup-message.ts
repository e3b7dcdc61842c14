import { networkInterfaces } from 'node:os';
import path from 'node:path';

import { toString as renderQrCode } from 'qrcode';

import { buildJoinCode } from '@domain/communities/join-code';
import type { Settings } from '@server/settings';

import logins from '../logins.json';
import { GLENORRIN } from './demo/glenorrin/community';
import { ALL_INTERFACES_HOST } from './dev-settings';
import { FAULT_COMMAND_USAGE } from './fault-switch';

const LABEL_WIDTH = 12;

function formatRow(label: string, value: string): string {
  return `  ${label.padEnd(LABEL_WIDTH)}${value}`;
}

function formatAddressRows({ host, port }: Settings): string[] {
  if (host !== ALL_INTERFACES_HOST) return [formatRow('Open', `http://${host}:${port}`)];

  const networkRows = Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => formatRow('Network', `http://${address}:${port}`));
  return [formatRow('Open', `http://localhost:${port}`), ...networkRows];
}

function formatDataRows({ databaseFile }: Settings): string[] {
  if (databaseFile !== ':memory:') {
    return [formatRow('Data', `${path.dirname(databaseFile)} (seeded when empty)`)];
  }
  return [formatRow('Data', 'In memory, lost on exit'), formatRow('Faults', FAULT_COMMAND_USAGE)];
}

export async function buildStartupMessage(settings: Settings): Promise<string> {
  const { slug, name } = GLENORRIN.details;
  const joinCode = buildJoinCode(slug);
  return [
    '',
    await renderQrCode(joinCode, { type: 'terminal', small: true }),
    'Bellcote is running. Press Ctrl-C to stop.',
    '',
    ...formatAddressRows(settings),
    formatRow('Join code', `${joinCode} (scan it above, or search for ${name})`),
    formatRow('Demo alert', 'npm run dev:alert'),
    ...formatDataRows(settings),
    '',
    'Test logins',
    ...Object.entries(logins).map(([role, { email, password }]) => formatRow(role, `${email} / ${password}`)),
    '',
  ].join('\n');
}
