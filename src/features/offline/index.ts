export * from './hooks/useOfflineStore';
export { OfflinePackSection } from './components/OfflinePackSection';
export { PackOffer } from './components/PackOffer';
