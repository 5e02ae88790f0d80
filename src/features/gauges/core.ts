export * from './store/createGaugesStore';
