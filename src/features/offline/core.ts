export * from './store/createOfflineStore';
