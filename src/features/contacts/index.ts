export { ContactsScreen } from './screens/ContactsScreen';
export { EmergencyScreen } from './screens/EmergencyScreen';
