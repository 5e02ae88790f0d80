import type { ships as english } from '../en/ships';

export const ships: typeof english = {};
