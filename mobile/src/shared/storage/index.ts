export * from './assetDatabase';
export * from './storedDocument';
export * from './useStoredDocument';
export * from './userDatabase';
