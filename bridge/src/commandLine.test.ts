import { expect, it } from 'vitest';

import { createCommand } from './commandLine.ts';

function parseOptions(...args: string[]) {
  return createCommand()
    .exitOverride()
    .configureOutput({ writeErr: () => {} })
    .parse(args, { from: 'user' })
    .opts();
}

it('announces port 8790 on every interface by default', () => {
  expect(parseOptions()).toEqual({ host: '0.0.0.0', port: 8790, announce: true });
});

it('gives each simulator’s host its usual port', () => {
  expect(parseOptions('--xplane', 'sim-pc', '--msfs', 'sim-pc')).toMatchObject({
    xplane: { host: 'sim-pc', port: 49_000 },
    msfs: { host: 'sim-pc', port: 500 },
  });
});

it.each([
  ['--port', '80.5', 'a number from 1 to 65535'],
  ['--port', 'eighty', 'a number from 1 to 65535'],
  ['--host', 'sim-pc', 'an IPv4 address'],
  ['--xplane', '49000', 'host or host:port'],
])('rejects %s %s', (option, value, expected) => {
  expect(() => parseOptions(option, value)).toThrow(`Expected ${expected}.`);
});
