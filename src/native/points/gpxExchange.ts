import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { GpxExchange } from '../../shared/services/pointServices';

/** expo-document-picker copies each picked file into this cache directory on both platforms. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';
const EXPORT_DIRECTORY_NAME = 'PointExport';

function deleteCacheDirectory(name: string) {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

export const gpxExchange: GpxExchange = {
  async pickFile() {
    // No type filter: Android's file providers report GPX under several MIME types.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (!assets?.[0]) return null;
    const file = new File(assets[0].uri);
    return { sizeBytes: file.size, readBytes: () => file.bytes() };
  },

  // The file stays after sharing: on Android the receiving app may read it later.
  async shareFile({ name, text }) {
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/gpx+xml', UTI: 'com.topografix.gpx' });
  },

  async deleteCachedFiles() {
    deleteCacheDirectory(PICKER_DIRECTORY_NAME);
    deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
  },
};
