import { BRIDGE_SERVICE_TYPE } from '@thirty-west/core/simulator';
import { DeviceEventEmitter, NativeModules } from 'react-native';

import appConfig from '../../../app.config';

// The library's own JavaScript runs; only its native module is replaced, before it is imported.
const nativeModule = { scan: jest.fn(), stop: jest.fn() };
NativeModules.RNZeroconf = nativeModule;
const { zeroconfDiscovery } = jest.requireActual('./zeroconfDiscovery');

const SERVICE = { name: 'SIM-PC', port: 8790, addresses: ['fe80::1', '192.168.1.20'] };
const EMPTY_STATE = { kind: 'searching', bridges: [] };

let onChange;
let stopSearch;

beforeEach(() => {
  jest.clearAllMocks();
  onChange = jest.fn();
  stopSearch = zeroconfDiscovery.startSearch(onChange);
});

afterEach(() => stopSearch());

it('scans for the service type that iOS is told about', () => {
  const [, type, protocol] = nativeModule.scan.mock.lastCall;
  expect(type).toBe(BRIDGE_SERVICE_TYPE);
  expect(appConfig.ios.infoPlist.NSBonjourServices).toEqual([`_${type}._${protocol}`]);
});

it('lists a bridge once, by its IPv4 address', () => {
  DeviceEventEmitter.emit('RNZeroconfResolved', SERVICE);
  DeviceEventEmitter.emit('RNZeroconfResolved', SERVICE);
  expect(onChange).toHaveBeenLastCalledWith({
    kind: 'searching',
    bridges: [{ name: 'SIM-PC', address: { host: '192.168.1.20', port: 8790 } }],
  });
});

it('removes a bridge that stopped', () => {
  DeviceEventEmitter.emit('RNZeroconfResolved', SERVICE);
  DeviceEventEmitter.emit('RNZeroconfRemove', SERVICE);
  expect(onChange).toHaveBeenLastCalledWith(EMPTY_STATE);
});

it.each([
  [{ code: -65570, domain: 'DNSSD' }, { kind: 'permissionDenied' }],
  [{ code: 0, domain: 'NsdManager' }, { kind: 'unavailable' }],
  [{ code: 'TIMEOUT', domain: 'RNZeroconf', serviceName: 'SIM-PC' }, EMPTY_STATE],
])('maps the error %j to %j', (error, expected) => {
  DeviceEventEmitter.emit('RNZeroconfError', error);
  expect(onChange).toHaveBeenLastCalledWith(expected);
});

it('stops the scan and reports nothing more', () => {
  stopSearch();
  DeviceEventEmitter.emit('RNZeroconfResolved', SERVICE);
  expect(nativeModule.stop).toHaveBeenCalledTimes(1);
  expect(onChange).toHaveBeenLastCalledWith(EMPTY_STATE);
});
