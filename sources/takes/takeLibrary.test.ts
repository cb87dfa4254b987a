import { failChanges, listFiles, suspendStep } from '@dev/testing/test-engine';

import { transitionTake } from './takeTransitions';
import { cloneDevice, copyDirectory, createTestLibrary, launchLibrary, relaunchLibrary } from './testing/testLibrary';

async function startRecording() {
    const app = await launchLibrary();
    const { takeId } = await app.startTake();
    await app.recordSeconds(3);
    return { ...app, takeId };
}

async function startExport() {
    const app = await launchLibrary();
    const takeId = await app.addTake('Chair');
    const { reached, resume } = suspendStep(app.driver, 'writeZipEntry');
    const exportPromise = app.library.exports.exportTake(takeId);
    await reached;
    const finishExport = () => {
        resume();
        return exportPromise;
    };
    return { ...app, takeId, finishExport };
}

describe('states', () => {
    test('go from recording to exported', async () => {
        const { library, addExportedTake } = await launchLibrary();
        const states = new Set<string>();
        library.index.on('change', ({ savedTakes }) => savedTakes.forEach((take) => states.add(take.state)));
        await addExportedTake('Chair');
        expect([...states]).toEqual(['recording', 'finalizing', 'ready', 'exporting', 'exported']);
    });

    test('cannot be skipped', async () => {
        const { addTake, getTake } = await launchLibrary();
        const take = getTake(await addTake('Chair'))!;
        expect(() => transitionTake(take, 'exported')).toThrow('from state=ready to state=exported');
    });

    test('end in failed if finalization fails', async () => {
        const { engine, fileSystem, takeId, getTake } = await startRecording();
        failChanges(fileSystem, 'manifest.json');
        await engine.stopTake();
        expect(getTake(takeId)).toMatchObject({
            state: 'failed',
            errorMessage: expect.stringContaining('manifest.json'),
        });
    });
});

describe('after a termination', () => {
    test('a recording take is finalizing until recovery has run', async () => {
        const { takeId, ...app } = await startRecording();
        const { library, getTake } = await createTestLibrary(cloneDevice(app));
        await library.loadTakes();
        expect(getTake(takeId)?.state).toBe('finalizing');
    });

    test('a recording take can be exported', async () => {
        const { takeId, ...app } = await startRecording();
        const { library, getTake } = await relaunchLibrary(app);
        await library.exports.exportTake(takeId);
        expect(getTake(takeId)).toMatchObject({ state: 'exported', durationMs: 3000 });
    });

    test('a recording take with an unreadable movie is failed', async () => {
        const { takeId, ...app } = await startRecording();
        app.fileSystem.writeText(`.recordings/${takeId}/movie.mov`, 'damaged');
        expect((await relaunchLibrary(app)).getTake(takeId)?.state).toBe('failed');
    });

    test('an exporting take is ready', async () => {
        const { takeId, ...app } = await startExport();
        expect((await relaunchLibrary(app)).getTake(takeId)?.state).toBe('ready');
    });

    test('the partial ZIP is deleted', async () => {
        const { fileSystem } = await relaunchLibrary(await startExport());
        expect(fileSystem.exists('.exports')).toBe(false);
    });
});

describe('renaming', () => {
    test('renames the directory and the ZIP', async () => {
        const { library, fileSystem, addExportedTake } = await launchLibrary();
        await library.renameTake(await addExportedTake('Take 1'), 'Chair');
        expect(await fileSystem.listNames('Takes')).toEqual(['Chair', 'Chair.zip']);
    });

    test.each(['a/b', '..', '.hidden', '🪑', '椅'.repeat(60), 'NUL'])('keeps the title %s as typed', async (title) => {
        const app = await launchLibrary();
        await app.library.renameTake(await app.addTake('Take 1'), title);
        expect((await relaunchLibrary(app)).getTitles()).toEqual([title]);
    });

    test('gives titles that differ only in case their own directories', async () => {
        const { library, fileSystem, addTake } = await launchLibrary();
        await addTake('Chair');
        await library.renameTake(await addTake('Take 2'), 'CHAIR');
        expect(await fileSystem.listNames('Takes')).toEqual(['CHAIR (2)', 'Chair']);
    });

    test('keeps the old title if the directory cannot be moved', async () => {
        const { library, fileSystem, addTake, getTitles } = await launchLibrary();
        const takeId = await addTake('Take 1');
        failChanges(fileSystem, 'Chair');
        await expect(library.renameTake(takeId, 'Chair')).rejects.toThrow('I/O error');
        expect(getTitles()).toEqual(['Take 1']);
    });

    test('during an export leaves a ready take and no ZIP', async () => {
        const { library, fileSystem, takeId, getTake, finishExport } = await startExport();
        await library.renameTake(takeId, 'Bench');
        await finishExport();
        expect([getTake(takeId)?.state, await fileSystem.listNames('Takes')]).toEqual(['ready', ['Bench']]);
    });
});

describe('deleting', () => {
    test('removes the directory and the ZIP', async () => {
        const { library, fileSystem, addExportedTake } = await launchLibrary();
        await library.deleteTake(await addExportedTake('Chair'));
        expect(await fileSystem.listNames('Takes')).toEqual([]);
    });

    test('removes a take whose finalization failed', async () => {
        const { engine, library, fileSystem, takeId } = await startRecording();
        failChanges(fileSystem, 'manifest.json');
        await engine.stopTake();
        await library.deleteTake(takeId);
        expect(await listFiles(fileSystem)).toEqual([]);
    });

    test('during an export leaves no file', async () => {
        const { library, fileSystem, takeId, finishExport } = await startExport();
        await library.deleteTake(takeId);
        await finishExport();
        expect(await listFiles(fileSystem)).toEqual([]);
    });

    test.each(['Takes/Chair.zip', 'Takes/Chair/scene.blend', 'Takes/Chair/color/retouched.jpg'])(
        "keeps the user's %s",
        async (path) => {
            const { library, fileSystem, addExportedTake } = await launchLibrary();
            const takeId = await addExportedTake('Chair');
            fileSystem.writeText(path, "the user's work");
            await library.deleteTake(takeId);
            expect(await listFiles(fileSystem)).toEqual([path]);
        },
    );

    test("keeps the user's directory that has taken the take's former name", async () => {
        const { library, fileSystem, addTake } = await launchLibrary();
        const takeId = await addTake('Chair');
        await fileSystem.move('Takes/Chair', 'Takes/Chair raw');
        fileSystem.createDirectory('Takes/Chair');
        fileSystem.writeText('Takes/Chair/README.md', "the user's notes");
        await library.deleteTake(takeId);
        expect(await listFiles(fileSystem)).toEqual(['Takes/Chair/README.md']);
    });

    test("around a user's file is finished after a termination", async () => {
        const app = await launchLibrary();
        const takeId = await app.addTake('Chair');
        app.fileSystem.writeText('Takes/Chair/scene.blend', "the user's work");
        let terminatedDevice = cloneDevice(app);
        app.fileSystem.beforeChange = (path) => {
            if (path.endsWith('movie.mov')) {
                terminatedDevice = cloneDevice(app);
            }
        };
        await app.library.deleteTake(takeId);

        const { fileSystem } = await launchLibrary(terminatedDevice);

        expect(await listFiles(fileSystem)).toEqual(['Takes/Chair/scene.blend']);
    });

    test('a file that cannot be removed does not block other takes', async () => {
        jest.spyOn(console, 'warn').mockImplementation(() => {});
        const { library, fileSystem, addTake, getTitles } = await launchLibrary();
        const [chairId, benchId] = [await addTake('Chair'), await addTake('Bench')];
        failChanges(fileSystem, 'movie.mov');
        await library.deleteTake(chairId).catch(() => {});
        await library.renameTake(benchId, 'Sofa');
        expect(getTitles()).toEqual(['Sofa']);
    });

    test('keeps a duplicate of the take', async () => {
        const { library, fileSystem, addTake } = await launchLibrary();
        const takeId = await addTake('Chair');
        await copyDirectory(fileSystem, 'Takes/Chair', fileSystem, 'Takes/A copy');
        await library.deleteTake(takeId);
        expect(await fileSystem.listNames('Takes')).toEqual(['A copy']);
    });

    test('keeps another take that the user has just moved to the same path', async () => {
        const { library, fileSystem, addTake, readTake } = await launchLibrary();
        const [chairId, benchId] = [await addTake('Chair'), await addTake('Bench')];
        await fileSystem.delete('Takes/Chair');
        await fileSystem.move('Takes/Bench', 'Takes/Chair');
        await library.deleteTake(chairId);
        expect(readTake('Takes/Chair').manifest.takeId).toBe(benchId);
    });
});

describe('an export', () => {
    test('that is cancelled returns the take to ready at once', async () => {
        const { library, takeId, getTake } = await startExport();
        await library.exports.endExport(takeId);
        expect(getTake(takeId)?.state).toBe('ready');
    });

    test('can start again while the cancelled one is still ending', async () => {
        const { library, takeId, getTake, finishExport } = await startExport();
        await library.exports.endExport(takeId);
        await Promise.all([library.exports.exportTake(takeId), finishExport()]);
        expect(getTake(takeId)).toMatchObject({ state: 'exported', zip: { path: 'Takes/Chair.zip' } });
    });

    test('continues across a return to the foreground', async () => {
        const { library, takeId, getTake, finishExport } = await startExport();
        await library.refreshTakes();
        await finishExport();
        expect(getTake(takeId)?.state).toBe('exported');
    });

    test('that fails returns the take to ready', async () => {
        const { driver, takeId, getTake, finishExport } = await startExport();
        driver.failures.set('writeZipEntry', 'storage_full');
        await expect(finishExport()).rejects.toMatchObject({ code: 'storage_full' });
        expect(getTake(takeId)).toMatchObject({ state: 'ready', zip: null });
    });
});
