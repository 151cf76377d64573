export { BasemapPaths } from './svg/BasemapPaths';
export { ScenePaths } from './svg/ScenePaths';
export { SymbolIcon } from './svg/SymbolPath';
