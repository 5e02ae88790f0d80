import type { Shoreline } from '../../src/shared/map/shorelineSchema';

declare const shoreline: Shoreline;
export default shoreline;
