import { get, set } from 'idb-keyval';

import type { FakeDevice } from '../stand-ins/fake-device';

/** Returns a function that stores `value` in IndexedDB after the current task, once for any number of calls. */
function createSaver(key: string, value: unknown): () => void {
    let timeoutId: number | undefined;
    return () => {
        window.clearTimeout(timeoutId);
        timeoutId = window.setTimeout(() => void set(key, value));
    };
}

async function restoreMap<Value>(key: string, map: Map<string, Value>): Promise<() => void> {
    (await get<Map<string, Value>>(key))?.forEach((value, name) => map.set(name, value));
    return createSaver(key, map);
}

/** Restores the device's takes, settings and permissions, and stores them again when they change. */
export async function persistDevice(
    { fileSystem, storage, permissions }: FakeDevice,
    namespace: string,
): Promise<void> {
    const saveFiles = await restoreMap(`${namespace}/files`, fileSystem.root);
    // Each save copies every file, so a recording or an export in progress does not cause one.
    fileSystem.beforeChange = (path) => {
        if (!/^\.(recordings|exports)/.test(path)) {
            saveFiles();
        }
    };
    storage.beforeChange = await restoreMap(`${namespace}/storage`, storage.values);
    Object.assign(permissions.statuses, await get(`${namespace}/permissions`));
    permissions.beforeChange = createSaver(`${namespace}/permissions`, permissions.statuses);
}
