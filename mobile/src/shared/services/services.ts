import type { NavServices } from '@thirty-west/core/plan';
import type { Clock } from '@thirty-west/core/time';
import { createContext, use } from 'react';

import type { BackendClient } from '@/shared/api';
import type { BridgeClient, BridgeDiscovery } from '@/shared/bridge';
import type { DocumentFiles } from '@/shared/device/documentFiles';
import type { FileSharing } from '@/shared/device/fileSharing';
import type { HostedMapPainter } from '@/shared/map/mapPainter';
import type { HtmlHost } from '@/shared/pdf';
import type { UserDatabase } from '@/shared/storage';

/** Everything the app talks to. An entry point hands these to `createApp`. */
export interface AppServices extends NavServices {
  clock: Clock;
  backend: BackendClient;
  userDatabase: UserDatabase;
  documentFiles: DocumentFiles;
  fileSharing: FileSharing;
  htmlHost: HtmlHost;
  bridgeClient: BridgeClient;
  bridgeDiscovery: BridgeDiscovery;
  /** Null in a build without a map token, which draws the bundled chart instead. */
  HostedMapPainter: HostedMapPainter | null;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside a ServicesContext');
  return services;
}
