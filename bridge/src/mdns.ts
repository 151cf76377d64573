import { hostname } from 'node:os';

import { getResponder } from '@homebridge/ciao';
import { BRIDGE_SERVICE_TYPE } from '@thirty-west/core/simulator';

import type { AnnounceBridge } from './createBridge.ts';
import { ALL_INTERFACES_HOST } from './localHosts.ts';

export const announceByMdns: AnnounceBridge = ({ host, port }, onError) => {
  const computerName = hostname().replace(/\..*/, '');
  const responder = getResponder();
  responder
    .createService({
      name: computerName,
      // The operating system's own responder already answers for the computer's name.
      hostname: `${BRIDGE_SERVICE_TYPE}-${computerName}`,
      type: BRIDGE_SERVICE_TYPE,
      port,
      // ciao takes the echo of its own empty TXT record for a conflict, and probes without end.
      txt: { txtvers: '1' },
      disabledIpv6: true,
      restrictedAddresses: host === ALL_INTERFACES_HOST ? undefined : [host],
    })
    .advertise()
    .catch(onError);
  return () => responder.shutdown();
};
