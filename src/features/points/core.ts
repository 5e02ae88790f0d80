export * from './store/createPointsStore';
