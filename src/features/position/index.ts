export * from './hooks/usePosition';
