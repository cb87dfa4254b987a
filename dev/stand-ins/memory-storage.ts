import type { KeyValueStorage } from '@/services/services';

/** A `KeyValueStorage` in memory. */
export class MemoryStorage implements KeyValueStorage {
    /** Called before each change. Throwing makes that change fail. */
    beforeChange: () => void = () => {};

    constructor(readonly values = new Map<string, string>()) {}

    async getItem(key: string): Promise<string | null> {
        return this.values.get(key) ?? null;
    }

    setItem(key: string, value: string): Promise<void> {
        return this.multiSet([[key, value]]);
    }

    async getAllKeys(): Promise<string[]> {
        return [...this.values.keys()];
    }

    async multiGet(keys: string[]): Promise<[string, string | null][]> {
        return keys.map((key) => [key, this.values.get(key) ?? null]);
    }

    async multiSet(entries: [string, string][]): Promise<void> {
        this.beforeChange();
        entries.forEach(([key, value]) => this.values.set(key, value));
    }

    async multiRemove(keys: string[]): Promise<void> {
        this.beforeChange();
        keys.forEach((key) => this.values.delete(key));
    }
}
