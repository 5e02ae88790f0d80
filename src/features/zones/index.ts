export * from './hooks/useZonesStore';
