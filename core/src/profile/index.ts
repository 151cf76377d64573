export * from './groundSpeed.ts';
export * from './profile.ts';
