export { MapSearch } from './ui/MapSearch';
