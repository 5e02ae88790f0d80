import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { gpxExchange } from './gpxExchange';

const mockFiles = new Map<string, string>();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  function createEntry(...segments: string[]) {
    const uri = segments.join('/');
    const listUris = () => [...mockFiles.keys()].filter((key) => key.startsWith(uri));
    return {
      uri,
      exists: listUris().length > 0,
      create: () => mockFiles.set(uri, ''),
      write: (text: string) => mockFiles.set(uri, text),
      delete: () => listUris().forEach((key) => mockFiles.delete(key)),
    };
  }
  return { Paths: { cache: 'cache' }, File: jest.fn(createEntry), Directory: jest.fn(createEntry) };
});

beforeEach(() => mockFiles.clear());

it('shares a file that holds the text', async () => {
  await gpxExchange.shareFile({ name: 'points.gpx', text: '<gpx/>' });

  const [uri] = jest.mocked(shareAsync).mock.lastCall;
  expect(mockFiles.get(uri)).toBe('<gpx/>');
});

it('deletes exported and picked files from the cache, and nothing else', async () => {
  mockFiles.set('cache/DocumentPicker/picked.gpx', '').set('cache/other.json', '');
  await gpxExchange.shareFile({ name: 'points.gpx', text: '<gpx/>' });

  await gpxExchange.deleteCachedFiles();

  expect([...mockFiles.keys()]).toEqual(['cache/other.json']);
});

it('asks for a copy on Android, where the picker would return the original', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  await gpxExchange.pickFile();

  expect(getDocumentAsync).toHaveBeenCalledWith(
    expect.objectContaining({ copyToCacheDirectory: Platform.OS === 'android' }),
  );
});
