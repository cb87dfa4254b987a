import { toCaptureError, type CaptureError, type ZipProgress } from '@capture-engine';
import type { LayoutRectangle } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

import type { Services } from '@/services/services';
import type { Take } from '@/takes/take';
import type { TakeLibrary } from '@/takes/takeLibrary';

export interface ExportStatus {
    progress?: ZipProgress;
    error?: CaptureError;
}

export interface TakesState {
    /** Newest first. */
    takes: Take[];
    /** The outcome of the latest comparison with the disk. */
    refreshStatus: 'pending' | 'succeeded' | 'failed';
    /** The status of each take's latest export, by take ID. */
    exportStatuses: Record<string, ExportStatus>;
    loadTakes(): Promise<void>;
    /** Recovers unfinished recordings and applies edits from the file browser. Returns the recovered takes. */
    refreshTakes(): Promise<Take[]>;
    /** Never rejects: a failure is in `exportStatuses`. */
    exportTake(takeId: string): Promise<void>;
    cancelExport(takeId: string): Promise<void>;
    /** Returns false if the ZIP was deleted in the file browser. */
    shareTake(takeId: string, anchor: LayoutRectangle): Promise<boolean>;
    renameTake(takeId: string, title: string): Promise<void>;
    deleteTake(takeId: string): Promise<void>;
}

function compareNewestFirst(left: Take, right: Take): number {
    return Date.parse(right.createdAt) - Date.parse(left.createdAt);
}

export function createTakesStore(services: Services, library: TakeLibrary): StoreApi<TakesState> {
    const { index } = library;

    const store = createStore<TakesState>((set, get) => {
        function setExportStatus(takeId: string, status: ExportStatus): void {
            set({ exportStatuses: { ...get().exportStatuses, [takeId]: status } });
        }

        return {
            takes: [],
            refreshStatus: 'pending',
            exportStatuses: {},

            loadTakes: () => library.loadTakes(),

            async refreshTakes() {
                try {
                    const recoveredIds = (await library.refreshTakes()).map((result) => result.info.takeId);
                    set({ refreshStatus: 'succeeded' });
                    return get().takes.filter((take) => recoveredIds.includes(take.id) && take.state === 'ready');
                } catch {
                    set({ refreshStatus: 'failed' });
                    return [];
                }
            },

            async exportTake(takeId) {
                setExportStatus(takeId, {});
                await get().refreshTakes();
                try {
                    await services.keepAwakeDuring(
                        library.exports.exportTake(takeId, (progress) => setExportStatus(takeId, { progress })),
                    );
                } catch (error) {
                    setExportStatus(takeId, { error: toCaptureError(error, 'write_failed') });
                }
            },

            cancelExport: (takeId) => library.exports.endExport(takeId),

            async shareTake(takeId, anchor) {
                await get().refreshTakes();
                const zip = index.getTake(takeId)?.zip;
                if (!zip) {
                    return false;
                }
                await services.shareZip(zip.path, anchor);
                return true;
            },

            async renameTake(takeId, title) {
                const wasExporting = index.getTake(takeId)?.state === 'exporting';
                await library.renameTake(takeId, title);
                if (wasExporting) {
                    void get().exportTake(takeId);
                }
            },

            deleteTake: (takeId) => library.deleteTake(takeId),
        };
    });

    index.on('change', () => store.setState({ takes: index.getTakes().sort(compareNewestFirst) }));
    return store;
}
