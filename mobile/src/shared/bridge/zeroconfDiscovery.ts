import { BRIDGE_SERVICE_TYPE } from '@thirty-west/core/simulator';
import { Linking } from 'react-native';
import Zeroconf from 'react-native-zeroconf';

import type { BridgeDiscovery, DiscoveredBridge } from './bridgeDiscovery';

/** Apple's kDNSServiceErr_PolicyDenied: local network access was refused. */
const POLICY_DENIED_CODE = -65570;

export const zeroconfDiscovery: BridgeDiscovery = {
  startSearch(onChange) {
    const zeroconf = new Zeroconf();
    const bridgesByName = new Map<string, DiscoveredBridge>();

    function reportBridges(): void {
      onChange({ kind: 'searching', bridges: [...bridgesByName.values()] });
    }

    zeroconf.on('resolved', ({ name, ipv4: [host], port }) => {
      if (host) bridgesByName.set(name, { name, address: { host, port } });
      reportBridges();
    });
    zeroconf.on('remove', (name) => {
      bridgesByName.delete(name);
      reportBridges();
    });
    zeroconf.on('error', ({ code, serviceName }) => {
      if (code === POLICY_DENIED_CODE) onChange({ kind: 'permissionDenied' });
      // An error about one service, such as a stale announcement, leaves the search running.
      else if (!serviceName) onChange({ kind: 'unavailable' });
    });

    reportBridges();
    zeroconf.scan({ type: BRIDGE_SERVICE_TYPE });
    return () => {
      zeroconf.removeDeviceListeners();
      zeroconf.stop();
    };
  },
  openPermissionSettings: () => void Linking.openSettings(),
};
