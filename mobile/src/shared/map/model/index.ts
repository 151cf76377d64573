/** The parts of the map that need no React, so that they also run under Node. */
export * from './camera';
export * from './fitProjection';
export * from './geometry';
export * from './greatCirclePath';
export * from './labelLayout';
export * from './mercator';
export * from './mercatorProjection';
export * from './projection';
export * from './projectScene';
export * from './scene';
export * from './tiles';
