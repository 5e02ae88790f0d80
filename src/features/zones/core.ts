export * from './store/createZonesStore';
