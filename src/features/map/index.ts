export { MapScreen } from './screens/MapScreen';
export { SearchScreen } from './screens/SearchScreen';
export { BaseMapProvider } from './components/BaseMapProvider';
