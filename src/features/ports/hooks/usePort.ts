import { useContentStore } from '../../content';
import type { Port } from '../../content/core';

/** Returns undefined when a content update has removed `portId`. */
export function usePort(portId: string): Port | undefined {
  return useContentStore((state) => state.bundle.ports.find((port) => port.id === portId));
}
