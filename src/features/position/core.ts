export * from './services/fixValidation';
export * from './services/motion';
export * from './store/createPositionStore';
