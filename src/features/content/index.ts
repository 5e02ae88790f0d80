export * from './hooks/useContentStore';
