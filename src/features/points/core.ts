export type { UserPoint } from './services/pointSchema';
export * from './store/createPointsStore';
