export * from './services/articleSchema';
export * from './services/bundleSchema';
export * from './services/contactSchema';
export * from './services/parseBundle';
export * from './services/portSchema';
export * from './services/timetableSchema';
export * from './services/zoneSchema';
export * from './store/createContentStore';
