import '@expo/metro-runtime';

import { systemClock } from '@thirty-west/core/time';
import { registerRootComponent } from 'expo';

import { createApp } from '@/app/createApp';
import { createNavServices } from '@/entities/navigation/model/navServices';
import { createBackendClient } from '@/shared/api';
import { webSocketBridgeClient } from '@/shared/bridge';
import { createUserDatabase } from '@/shared/storage';

import { browserDocumentFiles } from './browserDocumentFiles';
import { downloadFileSharing } from './downloadFileSharing';
import { createFrameHtmlHost } from './frameHtmlHost';
import { openAssetDatabaseInMemory } from './openAssetDatabaseInMemory';
import { PreviewFrame } from './PreviewFrame';
import { createWorkerSearchThread } from './search/createWorkerSearchThread';
import { createStandInDiscovery } from './standInDiscovery';
import { injectStorageFault } from './storageFaults';

/** Browser tests name their own server with `?backend=`, and the bridge to list with `?discovery=`. */
const pageParams = new URLSearchParams(location.search);
/** `?now=` stops the clock at an ISO time. Playwright's own clock breaks date-fns' UTC dates. */
const fixedTime = pageParams.get('now');
const userDatabase = createUserDatabase();
// For inspecting and seeding stored data from the console or a test.
Object.assign(globalThis, { userDatabase });

const App = createApp({
  ...createNavServices(openAssetDatabaseInMemory, createWorkerSearchThread()),
  clock: fixedTime === null ? systemClock : { now: () => new Date(fixedTime) },
  backend: createBackendClient(pageParams.get('backend') ?? process.env.EXPO_PUBLIC_BACKEND_URL),
  userDatabase: { ...userDatabase, execute: injectStorageFault(userDatabase.execute) },
  HostedMapPainter: null,
  bridgeClient: webSocketBridgeClient,
  bridgeDiscovery: createStandInDiscovery(
    pageParams.get('discovery') ?? process.env.EXPO_PUBLIC_BRIDGE_ADDRESS,
  ),
  documentFiles: {
    ...browserDocumentFiles,
    writeBytes: injectStorageFault(browserDocumentFiles.writeBytes),
  },
  htmlHost: createFrameHtmlHost(),
  fileSharing: { shareFile: injectStorageFault(downloadFileSharing.shareFile) },
});

registerRootComponent(() => (
  <PreviewFrame hasSampleData={process.env.EXPO_PUBLIC_LIVE !== '1'}>
    <App />
  </PreviewFrame>
));
