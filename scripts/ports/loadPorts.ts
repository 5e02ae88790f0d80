import type { Port } from '../../src/features/content/core';

export function loadPorts(): Port[] {
  return [];
}
