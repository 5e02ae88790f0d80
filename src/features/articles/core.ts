export { listImageKeys } from './services/listImageKeys';
