export * from './store/createZonesStore';
export { getShoreProximity } from './services/chartLookup';
