import { describe, expect, it } from 'vitest';

import { bridgeAddressSchema, formatAddress } from './address.ts';

function getErrorMessage(text: string) {
  return bridgeAddressSchema.safeParse(text).error?.issues[0].message;
}

describe('bridgeAddressSchema', () => {
  it.each([
    ['192.168.1.20', '192.168.1.20:8790'],
    ['192.168.1.20:9000', '192.168.1.20:9000'],
    ['192.168.1.20 : 9000', '192.168.1.20:9000'],
    ['  WS://Sim-PC.local:9000/ \r\n', 'sim-pc.local:9000'],
    ['ws://sim_pc', 'sim_pc:8790'],
    ['ws://10.0.0.2:80', '10.0.0.2:80'],
    ['http://10.0.0.2:8790/', '10.0.0.2:8790'],
    ['[fd00::20]:9000', '[fd00::20]:9000'],
  ])('reads %j as %s', (text, expected) => {
    expect(formatAddress(bridgeAddressSchema.parse(text))).toBe(expected);
  });

  it.each([
    '',
    'ws://',
    ':8790',
    'my computer',
    '192.168.1',
    '192.168.1.256',
    '192.168.1.20.8790',
    '192.168.1.20:port',
    'user@sim-pc',
    'sim..pc',
    '[fd00:::20]',
    'a.'.repeat(5000),
  ])('shows an example for malformed address %#', (text) => {
    expect(getErrorMessage(text)).toBe('Enter an address such as 192.168.1.20:8790');
  });

  it.each(['sim-pc:0', 'sim-pc:65536'])('names the port range for %s', (text) => {
    expect(getErrorMessage(text)).toBe('The port must be between 1 and 65535');
  });

  it('rejects wss://, which the bridge does not serve', () => {
    expect(getErrorMessage('wss://sim-pc')).toMatch(/^Start the address with ws:\/\//);
  });
});
