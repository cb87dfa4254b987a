import type { CaptureEngine, RecordingInfo, TakeResult, TakeStorage } from '@capture-engine';

import type { Services } from '@/services/services';

import { reconcileIndex } from './reconciliation';
import { createRecordingTake, createStoredTake, type Take } from './take';
import { TakeExports } from './takeExports';
import { TakeIndex } from './takeIndex';
import { transitionTake } from './takeTransitions';

/** Keeps the take index in step with the engine and the disk. */
export class TakeLibrary {
    readonly index: TakeIndex;
    readonly exports: TakeExports;

    private readonly engine: CaptureEngine;
    private readonly createId: () => string;

    constructor({ engine, storage, createId }: Pick<Services, 'engine' | 'storage' | 'createId'>) {
        this.engine = engine;
        this.createId = createId;
        this.index = new TakeIndex(storage);
        this.exports = new TakeExports(engine, this.index);
        engine.on('takeStarted', (info) => void this.index.saveTake(createRecordingTake(info)));
        engine.on('takeStopped', (info) => void this.index.saveTake(this.getFinalizingTake(info)));
        engine.on('takeFinished', (result) => void this.applyResult(result));
    }

    /** Loads the cached index. Call it once, before any take starts, and then `refreshTakes`. */
    async loadTakes(): Promise<void> {
        await this.index.loadTakes();
        for (const take of this.index.getTakes()) {
            if (take.state === 'recording') {
                void this.index.saveTake(transitionTake(take, 'finalizing'));
            } else if (take.state === 'exporting') {
                await this.exports.endExport(take.id);
            }
        }
        this.engine.deletePartialZip().catch(console.warn);
    }

    /** Recovers unfinished recordings and applies edits from the file browser. Returns the results of the recovery. */
    async refreshTakes(): Promise<TakeResult[]> {
        const [results] = await Promise.all([
            this.engine.recoverTakes(),
            this.engine.withStorage((storage) => reconcileIndex(this.index, storage, this.createId)),
        ]);
        return results;
    }

    /** Renames the take with its directory and its ZIP. An export in progress is cancelled. */
    renameTake(takeId: string, title: string): Promise<void> {
        return this.changeFiles(takeId, async (take, storage) => {
            const files = await storage.renameTake(take, title);
            await this.index.updateTake(takeId, (current) => ({ ...current, ...files, title }));
        });
    }

    /** Deletes the take with its ZIP. It leaves the index first, because deleting a long take's files takes seconds. */
    deleteTake(takeId: string): Promise<void> {
        return this.changeFiles(takeId, async (take, storage) => {
            await storage.deleteZip(take);
            await this.index.removeTake(takeId);
            await storage.deleteDirectory(take.directoryPath);
        });
    }

    private async changeFiles(
        takeId: string,
        change: (take: Take, storage: TakeStorage) => Promise<void>,
    ): Promise<void> {
        await this.exports.endExport(takeId);
        await this.engine.withStorage(async (storage) => {
            // The file browser can run beside the app, so the take's path may now belong to another take.
            await reconcileIndex(this.index, storage, this.createId);
            const take = this.index.getTake(takeId);
            if (take === undefined) {
                return;
            }
            try {
                await change(take, storage);
            } catch (error) {
                await reconcileIndex(this.index, storage, this.createId);
                throw error;
            }
        });
    }

    private getFinalizingTake(info: RecordingInfo): Take {
        return transitionTake(this.index.getTake(info.takeId) ?? createRecordingTake(info), 'finalizing');
    }

    private applyResult(result: TakeResult): Promise<void> {
        const take = this.getFinalizingTake(result.info);
        switch (result.outcome) {
            case 'stored':
                return this.index.saveTake(createStoredTake(take.id, take.title, result.take));
            case 'failed':
                return this.index.saveTake({ ...transitionTake(take, 'failed'), errorMessage: result.error.message });
            case 'discarded':
                return this.index.removeTake(take.id);
        }
    }
}
