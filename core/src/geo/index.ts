export * from './angles.ts';
export * from './formatCoordinate.ts';
export * from './greatCircle.ts';
export * from './magnetic.ts';
export * from './parseCoordinate.ts';
export * from './position.ts';
