export * from './services/serviceCalendar';
