import { moveAsync } from 'expo-file-system/legacy';
import { fileURLToPath } from 'node:url';

import { deviceFileSystem, getFileUri } from './deviceFileSystem';

jest.mock('expo-file-system', () => ({
    Paths: { document: { uri: 'file:///App%20Data/Documents/' }, info: () => ({ exists: true }) },
}));
jest.mock('expo-file-system/legacy', () => ({ moveAsync: jest.fn() }));

test.each(['Takes/50%25 #1 [a]?', 'Takes/椅 🪑'])('the URI and the absolute path of %s name the same file', (path) => {
    expect([fileURLToPath(getFileUri(path)), deviceFileSystem.getAbsolutePath(path)]).toEqual([
        `/App Data/Documents/${path}`,
        `/App Data/Documents/${path}`,
    ]);
});

test('move never replaces an existing destination', async () => {
    await expect(deviceFileSystem.move('Takes/Chair', 'Takes/Bench')).rejects.toThrow('already exists');
    expect(moveAsync).not.toHaveBeenCalled();
});
