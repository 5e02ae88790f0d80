export * from './services/settingsSchema';
export * from './store/createSettingsStore';
