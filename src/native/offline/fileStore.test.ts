import { Directory } from 'expo-file-system';
import { deleteAsync } from 'expo-file-system/legacy';
import { fileStore } from './fileStore';

// These run on the in-memory file system that expo-file-system ships for tests.

it('lists nothing in a missing directory', async () => {
  expect(await fileStore.listDirectory('missing')).toEqual([]);
});

it('creates the parent directories of a file', async () => {
  await fileStore.writeFile('nested/15/1/2.png', Uint8Array.of(1));

  expect(await fileStore.listDirectory('nested/15')).toEqual(['1']);
});

it('reads the text of a file', async () => {
  await fileStore.writeFile('text/bundle.json', 'Stäfa');

  expect(await fileStore.readText('text/bundle.json')).toBe('Stäfa');
});

// That file system always moves into the target. Both platforms rename when it does not exist.
it('renames a directory by moving it to the new path', async () => {
  const move = jest.spyOn(Directory.prototype, 'move').mockResolvedValue();

  await fileStore.renameDirectory('pack/staging', 'pack/1');

  expect(move.mock.contexts).toMatchObject([{ uri: fileStore.getDirectoryUri('pack/staging') }]);
  expect(move.mock.calls).toMatchObject([[{ uri: fileStore.getDirectoryUri('pack/1') }]]);
});

it('deletes a directory off the JS thread, whether or not it exists', async () => {
  await fileStore.deleteDirectory('pack/2');

  expect(deleteAsync).toHaveBeenCalledWith(
    expect.stringMatching(/^file:\/\/.*\/content\/pack\/2\/?$/),
    {
      idempotent: true,
    },
  );
});
