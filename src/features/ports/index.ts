export { PortDetailScreen } from './screens/PortDetailScreen';
export { PortsScreen } from './screens/PortsScreen';
