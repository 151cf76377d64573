export type { OpenAssetDatabase } from './assetDatabase';
export * from './connection';
export * from './storedDocument';
export * from './useStoredDocument';
export * from './userDatabase';
