import { parseJson } from '@capture-engine';
import { EventEmitter } from 'eventemitter3';

import type { KeyValueStorage } from '@/services/services';

import { takeSchema, type Take } from './take';

/** Each take has its own key, so that a change writes one entry and an invalid entry affects no other. */
const KEY_PREFIX = 'take:';

export interface TakeChanges {
    savedTakes: Take[];
    removedIds: string[];
}

/** The takes in memory, cached in key-value storage. The disk is the source of truth, so storage errors are not fatal. */
export class TakeIndex extends EventEmitter<{ change: (changes: TakeChanges) => void }> {
    private readonly takes = new Map<string, Take>();
    /** The IDs whose latest change is not in storage yet. */
    private readonly unsavedIds = new Set<string>();

    constructor(private readonly storage: KeyValueStorage) {
        super();
    }

    async loadTakes(): Promise<void> {
        try {
            const keys = (await this.storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
            for (const [key, value] of await this.storage.multiGet(keys)) {
                const take = parseJson(takeSchema, value ?? '');
                if (take === null) {
                    this.unsavedIds.add(key.slice(KEY_PREFIX.length));
                } else {
                    this.takes.set(take.id, take);
                }
            }
        } catch (error) {
            console.warn('Reading the take index failed; reconciliation rebuilds it', error);
        }
        this.emit('change', { savedTakes: this.getTakes(), removedIds: [] });
    }

    getTakes(): Take[] {
        return [...this.takes.values()];
    }

    getTake(takeId: string): Take | undefined {
        return this.takes.get(takeId);
    }

    saveTake(take: Take): Promise<void> {
        return this.applyChanges({ savedTakes: [take], removedIds: [] });
    }

    /** Does nothing if the take has been removed. */
    async updateTake(takeId: string, update: (take: Take) => Take): Promise<void> {
        const take = this.getTake(takeId);
        if (take !== undefined) {
            await this.saveTake(update(take));
        }
    }

    removeTake(takeId: string): Promise<void> {
        return this.applyChanges({ savedTakes: [], removedIds: [takeId] });
    }

    /** Takes effect at once, and resolves after the attempt to persist it. */
    async applyChanges(changes: TakeChanges): Promise<void> {
        for (const takeId of changes.removedIds) {
            this.takes.delete(takeId);
            this.unsavedIds.add(takeId);
        }
        for (const take of changes.savedTakes) {
            this.takes.set(take.id, take);
            this.unsavedIds.add(take.id);
        }
        if (this.unsavedIds.size > 0) {
            this.emit('change', changes);
            await this.persistChanges();
        }
    }

    private async persistChanges(): Promise<void> {
        const takeIds = [...this.unsavedIds];
        this.unsavedIds.clear();
        const removedKeys = takeIds.filter((id) => !this.takes.has(id)).map((id) => KEY_PREFIX + id);
        const entries = takeIds
            .filter((id) => this.takes.has(id))
            .map((id): [string, string] => [KEY_PREFIX + id, JSON.stringify(this.takes.get(id))]);
        try {
            // async-storage rejects an empty list.
            await Promise.all([
                removedKeys.length > 0 && this.storage.multiRemove(removedKeys),
                entries.length > 0 && this.storage.multiSet(entries),
            ]);
        } catch (error) {
            takeIds.forEach((id) => this.unsavedIds.add(id));
            console.warn('Writing the take index failed; the next change tries again', error);
        }
    }
}
