export { PortDetail } from './components/PortDetail';
export { PortDetailScreen } from './screens/PortDetailScreen';
export { PortsScreen } from './screens/PortsScreen';
