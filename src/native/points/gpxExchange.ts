import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { GpxExchange } from '../../shared/services/pointServices';

/** Where expo-document-picker puts its copies. One stays only if the app ends during an import. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';
const EXPORT_DIRECTORY_NAME = 'PointExport';

function deleteCacheDirectory(name: string) {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

export const gpxExchange: GpxExchange = {
  async pickFile() {
    const { assets } = await getDocumentAsync({
      // Android's file providers report GPX under several MIME types.
      type: '*/*',
      // On iOS the picker itself returns a copy (`asCopy`), and a second one would leave it behind.
      copyToCacheDirectory: Platform.OS !== 'ios',
    });
    if (!assets?.[0]) return null;
    const file = new File(assets[0].uri);
    return { sizeBytes: file.size, readBytes: () => file.bytes(), deleteCopy: () => file.delete() };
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
