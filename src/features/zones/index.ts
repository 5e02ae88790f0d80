export * from './components/ZoneBanners';
export * from './components/ZoneChips';
export * from './components/ZoneDetail';
export * from './components/ZoneSwatch';
export * from './hooks/useZoneOverlays';
export * from './hooks/useZonesStore';
export * from './services/formatShoreDistance';
