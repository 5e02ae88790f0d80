import type { Contact } from '../../src/features/content/core';

export function loadContacts(): Contact[] {
  return [];
}
