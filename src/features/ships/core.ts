export * from './services/serviceCalendar';
export * from './services/stationSchedule';
