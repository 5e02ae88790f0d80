import { getDocumentAsync } from 'expo-document-picker';
import type { GpxExchange } from '../../src/shared/services/pointServices';
import type { Simulator } from '../simulator/createSimulator';

/** Picks with the browser's file chooser, and shares as a download. */
export function createBrowserGpxExchange(simulator: Simulator): GpxExchange {
  const objectUrls: string[] = [];
  return {
    async pickFile() {
      const { assets } = await getDocumentAsync({ base64: false });
      const file = assets?.[0]?.file;
      if (!file) return null;
      return {
        sizeBytes: file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
        // The browser reads the original and makes no copy.
        deleteCopy: () => {},
      };
    },

    async shareFile({ name, text }) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([text], { type: 'application/gpx+xml' }));
      link.download = name;
      link.click();
      objectUrls.push(link.href);
      simulator.getState().logEvent(`Share ${name}`);
    },

    async deleteCachedFiles() {
      for (const url of objectUrls.splice(0)) URL.revokeObjectURL(url);
    },
  };
}
