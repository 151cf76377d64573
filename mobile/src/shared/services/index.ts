export * from './services';
export * from './useNow';
