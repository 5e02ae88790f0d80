export { ContactActionList } from './components/ContactActionList';
export { EmergencyButton } from './components/EmergencyButton';
export { EmergencyNumbers } from './components/EmergencyNumbers';
export { LinkFailureDialog } from './components/LinkFailureDialog';
export { useLinkOpener } from './hooks/useLinkOpener';
export { ContactsScreen } from './screens/ContactsScreen';
export { EmergencyScreen } from './screens/EmergencyScreen';
