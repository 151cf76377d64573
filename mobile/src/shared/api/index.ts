export * from './backendClient';
export * from './backendError';
