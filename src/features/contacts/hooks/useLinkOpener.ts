import { useState } from 'react';
import { useServices } from '../../../shared/services/ServicesContext';

export type LinkFailure = { kind: 'phone'; phoneNumber: string } | { kind: 'web'; url: string };

/** Dials numbers and opens web pages. The caller shows `failure` with a LinkFailureDialog. */
export function useLinkOpener() {
  const { links } = useServices();
  const [failure, setFailure] = useState<LinkFailure | null>(null);

  async function dialNumber(phoneNumber: string) {
    const isDialled = await links.dialNumber(phoneNumber);
    if (!isDialled) setFailure({ kind: 'phone', phoneNumber });
  }

  async function openWebPage(url: string) {
    await links.openWebPage(url).catch(() => setFailure({ kind: 'web', url }));
  }

  return { dialNumber, openWebPage, failure, clearFailure: () => setFailure(null) };
}
