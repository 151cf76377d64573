import { systemClock } from '@thirty-west/core/time';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { createApp } from '@/app/createApp';
import { createNavServices } from '@/entities/navigation/model/navServices';
import { createWorkletSearchThread } from '@/entities/navigation/model/workletSearchThread';
import { createBackendClient } from '@/shared/api';
import { webSocketBridgeClient } from '@/shared/bridge';
import { zeroconfDiscovery } from '@/shared/bridge/zeroconfDiscovery';
import { systemDocumentFiles } from '@/shared/device/systemDocumentFiles';
import { systemFileSharing } from '@/shared/device/systemFileSharing';
import { createMapboxPainter } from '@/shared/map/mapbox/createMapboxPainter';
import { webViewHtmlHost } from '@/shared/pdf/webViewHtmlHost';
import { createUserDatabase } from '@/shared/storage';
import { copyAndOpenAssetDatabase } from '@/shared/storage/assetDatabase';

const buildSettings: { backendUrl?: string; mapboxToken?: string } =
  Constants.expoConfig?.extra ?? {};

registerRootComponent(
  createApp({
    ...createNavServices(copyAndOpenAssetDatabase, createWorkletSearchThread()),
    clock: systemClock,
    backend: createBackendClient(buildSettings.backendUrl),
    userDatabase: createUserDatabase(),
    documentFiles: systemDocumentFiles,
    fileSharing: systemFileSharing,
    htmlHost: webViewHtmlHost,
    bridgeClient: webSocketBridgeClient,
    bridgeDiscovery: zeroconfDiscovery,
    HostedMapPainter: createMapboxPainter(buildSettings.mapboxToken),
  }),
);
