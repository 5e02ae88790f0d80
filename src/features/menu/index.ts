export { AboutScreen } from './screens/AboutScreen';
export { MoreScreen } from './screens/MoreScreen';
export { PrivacyScreen } from './screens/PrivacyScreen';
export { SettingsScreen } from './screens/SettingsScreen';
