export { StationSummary } from './components/StationSummary';
export { StationDetailScreen } from './screens/StationDetailScreen';
export { StationsScreen } from './screens/StationsScreen';
