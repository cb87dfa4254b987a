import type { CaptureEngine, ZipProgress } from '@capture-engine';

import type { TakeIndex } from './takeIndex';
import { applyZip, transitionTake } from './takeTransitions';

/** Runs exports and keeps their takes' states. An export is independent of the screen that started it. */
export class TakeExports {
    private readonly controllers = new Map<string, AbortController>();

    constructor(
        private readonly engine: CaptureEngine,
        private readonly index: TakeIndex,
    ) {}

    /** Resolves when the export is complete or cancelled. Does nothing unless the take is `ready`. */
    async exportTake(takeId: string, onProgress?: (progress: ZipProgress) => void): Promise<void> {
        const take = this.index.getTake(takeId);
        if (take?.state !== 'ready') {
            return;
        }
        const controller = new AbortController();
        const { signal } = controller;
        this.controllers.set(takeId, controller);
        void this.index.saveTake(transitionTake(take, 'exporting'));
        try {
            await this.engine.zipTake(take.directoryPath, {
                signal,
                onProgress,
                onBeforeCommit: (zip) => this.index.updateTake(takeId, (current) => ({ ...current, zip })),
            });
        } catch (error) {
            if (!signal.aborted) {
                throw error;
            }
        } finally {
            if (!signal.aborted) {
                await this.endExport(takeId);
            }
        }
    }

    /**
     * Cancels the take's export if it still runs, and takes the take out of `exporting`: to `exported` if its ZIP was
     * committed, otherwise to `ready`.
     */
    endExport(takeId: string): Promise<void> {
        this.controllers.get(takeId)?.abort();
        this.controllers.delete(takeId);
        return this.engine.withStorage(async (storage) => {
            const take = this.index.getTake(takeId);
            if (take?.state === 'exporting' && !this.controllers.has(takeId)) {
                await this.index.saveTake(applyZip(take, storage.findZip(take)));
            }
        });
    }
}
