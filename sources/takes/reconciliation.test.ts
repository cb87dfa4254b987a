import { failListing } from '@dev/testing/test-engine';

import { copyDirectory, launchLibrary, relaunchLibrary } from './testing/testLibrary';

async function launchWithExportedTake(title = 'Chair') {
    const app = await launchLibrary();
    return { ...app, takeId: await app.addExportedTake(title) };
}

describe('in the file browser', () => {
    test('a deleted take leaves the library', async () => {
        const { library, fileSystem, getTitles } = await launchWithExportedTake();
        await fileSystem.delete('Takes/Chair');
        await library.refreshTakes();
        expect(getTitles()).toEqual([]);
    });

    test('a renamed take keeps its identity and takes the new title', async () => {
        const { library, fileSystem, takeId, getTake } = await launchWithExportedTake();
        await fileSystem.move('Takes/Chair', 'Takes/Patio');
        await library.refreshTakes();
        expect(getTake(takeId)).toMatchObject({ title: 'Patio', directoryPath: 'Takes/Patio', state: 'exported' });
    });

    test('a take from another device appears', async () => {
        const otherDevice = await launchWithExportedTake();
        const { library, fileSystem, getTake } = await launchLibrary();
        await copyDirectory(otherDevice.fileSystem, 'Takes/Chair', fileSystem, 'Takes/From iPad');
        await library.refreshTakes();
        expect(getTake(otherDevice.takeId)).toMatchObject({ title: 'From iPad', state: 'ready', durationMs: 2000 });
    });

    test('a duplicate appears beside the original, which keeps its identity', async () => {
        const { library, fileSystem, takeId } = await launchWithExportedTake();
        await copyDirectory(fileSystem, 'Takes/Chair', fileSystem, 'Takes/A copy');
        await library.refreshTakes();
        expect(library.index.getTakes()).toMatchObject([
            { id: takeId, title: 'Chair', state: 'exported' },
            { title: 'A copy', state: 'ready' },
        ]);
    });

    test('a deleted ZIP returns the take to not exported', async () => {
        const { library, fileSystem, takeId, getTake } = await launchWithExportedTake();
        await fileSystem.delete('Takes/Chair.zip');
        await library.refreshTakes();
        expect(getTake(takeId)).toMatchObject({ state: 'ready', zip: null });
    });

    test("a replaced ZIP is no longer the take's", async () => {
        const { library, fileSystem, takeId, getTake } = await launchWithExportedTake();
        fileSystem.writeText('Takes/Chair.zip', "the user's archive");
        await library.refreshTakes();
        expect(getTake(takeId)?.zip).toBeNull();
    });

    test("another app's directory with a manifest.json is not a take", async () => {
        const { library, fileSystem, getTitles } = await launchLibrary();
        fileSystem.createDirectory('Takes/Website');
        fileSystem.writeText('Takes/Website/manifest.json', '{"name":"Website"}');
        await library.refreshTakes();
        expect(getTitles()).toEqual([]);
    });

    test('a take in a later minor version appears', async () => {
        const app = await launchWithExportedTake();
        const manifest = { ...app.readTake('Takes/Chair').manifest, formatVersion: '1.7', exposure: 'auto' };
        app.fileSystem.writeText('Takes/Chair/manifest.json', JSON.stringify(manifest));
        app.storage.values.clear();
        expect((await relaunchLibrary(app)).getTitles()).toEqual(['Chair']);
    });
});

describe('the index', () => {
    test('is rebuilt from the disk when it is lost', async () => {
        const app = await launchLibrary();
        const takeId = await app.addTake('Chair');
        app.storage.values.clear();
        expect((await relaunchLibrary(app)).getTake(takeId)).toEqual(app.getTake(takeId));
    });

    test('keeps its other entries when one is invalid', async () => {
        const app = await launchWithExportedTake('Chair?');
        app.storage.values.set(`take:${await app.addTake('Bench?')}`, '{"id":');
        expect((await relaunchLibrary(app)).getTitles()).toEqual(['Bench-', 'Chair?']);
    });

    test('persists a change that failed with the next one', async () => {
        jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
        const app = await launchWithExportedTake();
        jest.spyOn(app.storage, 'multiSet').mockRejectedValueOnce(new Error('database is full'));
        await app.library.renameTake(app.takeId, 'Chair?');
        await app.addTake('Bench');
        expect((await relaunchLibrary(app)).getTitles()).toEqual(['Bench', 'Chair?']);
    });

    test('keeps every take when the takes directory cannot be listed', async () => {
        const { library, fileSystem, getTitles } = await launchWithExportedTake();
        failListing(fileSystem, 'Takes');
        await expect(library.refreshTakes()).rejects.toThrow('I/O error');
        expect(getTitles()).toEqual(['Chair']);
    });

    test('keeps a take whose manifest cannot be read', async () => {
        const { library, fileSystem, getTitles } = await launchWithExportedTake();
        jest.spyOn(fileSystem, 'getFileInfo').mockReturnValueOnce(null);
        jest.spyOn(fileSystem, 'readText').mockRejectedValue(new Error('I/O error'));
        await library.refreshTakes();
        expect(getTitles()).toEqual(['Chair']);
    });
});

describe('no manifest is read', () => {
    test('for an unchanged take', async () => {
        const app = await launchWithExportedTake();
        const readText = jest.spyOn(app.fileSystem, 'readText');
        await launchLibrary(app);
        expect(readText).not.toHaveBeenCalled();
    });

    test('for a name that the file system lists in decomposed form', async () => {
        const { library, fileSystem } = await launchWithExportedTake('Café');
        await fileSystem.move('Takes/Café', 'Takes/Café'.normalize('NFD'));
        const readText = jest.spyOn(fileSystem, 'readText');
        await library.refreshTakes();
        expect(readText).not.toHaveBeenCalled();
    });
});
