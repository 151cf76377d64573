export * from './bridgeClient';
export * from './bridgeDiscovery';
export * from './webSocketBridgeClient';
