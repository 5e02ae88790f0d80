export { StationDetailScreen } from './screens/StationDetailScreen';
export { StationsScreen } from './screens/StationsScreen';
