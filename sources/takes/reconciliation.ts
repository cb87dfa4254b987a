import { getBaseName, isPathOfTitle, type StoredTake, type TakeStorage } from '@capture-engine';

import { createStoredTake, isComplete, isStored, type Take } from './take';
import type { TakeIndex } from './takeIndex';
import { truncateTitle } from './takeTitles';
import { applyZip } from './takeTransitions';

interface DiskScan {
    /** The indexed takes whose directory is gone or holds another take. */
    missingIds: Set<string>;
    /** The packages whose manifest changed in the directory of an indexed take, by its ID. */
    changedPackages: Map<string, StoredTake>;
    /** The packages in directories that the index does not know. */
    newPackages: StoredTake[];
}

/** Compares `takes` with the disk, and reads a manifest only if its directory's name or its time is new. */
async function scanDisk(storage: TakeStorage, takes: Take[]): Promise<DiskScan> {
    // iOS lists names in decomposed form.
    const takesByPath = new Map(takes.map((take) => [take.directoryPath.normalize('NFC'), take]));
    const expectedTakes = takes.filter((take) => isStored(take) || !storage.hasDirectory(take.directoryPath));
    const scan: DiskScan = {
        missingIds: new Set(expectedTakes.map((take) => take.id)),
        changedPackages: new Map(),
        newPackages: [],
    };

    for (const { directoryPath, manifestModifiedAtMs } of await storage.listDirectories()) {
        const take = takesByPath.get(directoryPath.normalize('NFC'));
        const isUnchanged = manifestModifiedAtMs === (take?.manifestModifiedAtMs ?? null);
        // Undefined if nothing new is known, which includes a read error. Null if the directory is not a take.
        const stored = isUnchanged ? undefined : await storage.readTake(directoryPath).catch(() => undefined);
        if (take && (stored === undefined || stored?.manifest.takeId === take.manifestTakeId)) {
            scan.missingIds.delete(take.id);
            if (stored) {
                scan.changedPackages.set(take.id, stored);
            }
        } else if (stored) {
            scan.newPackages.push(stored);
        }
    }
    return scan;
}

function getDirectoryTitle(directoryPath: string): string {
    return truncateTitle(getBaseName(directoryPath).normalize('NFC'));
}

/** Returns `take` with the package's content and path, and with the title of a directory that the user renamed. */
function applyPackage(take: Take, stored: StoredTake): Take {
    const { directoryPath } = stored;
    const title = isPathOfTitle(directoryPath, take.title) ? take.title : getDirectoryTitle(directoryPath);
    const updatedTake = createStoredTake(take.id, title, stored);
    return isComplete(take) && isComplete(updatedTake)
        ? { ...updatedTake, state: take.state, zip: take.zip }
        : updatedTake;
}

/** Makes the index match `Takes/`, which users edit in the file browser. Changes nothing if it cannot be listed. */
export async function reconcileIndex(index: TakeIndex, storage: TakeStorage, createId: () => string): Promise<void> {
    const { missingIds, changedPackages, newPackages } = await scanDisk(storage, index.getTakes());

    // A recording or an export can start during the scan, so the rest reads the index again and does not yield.
    const takes = new Map<string, Take>();
    for (const take of index.getTakes()) {
        const stored = changedPackages.get(take.id);
        takes.set(take.id, stored ? applyPackage(take, stored) : take);
    }
    for (const stored of newPackages) {
        const { takeId } = stored.manifest;
        const movedTake = [...missingIds].map((id) => takes.get(id)).find((take) => take?.manifestTakeId === takeId);
        if (movedTake) {
            missingIds.delete(movedTake.id);
            takes.set(movedTake.id, applyPackage(movedTake, stored));
        } else {
            const id = takes.has(takeId) ? createId() : takeId;
            takes.set(id, createStoredTake(id, getDirectoryTitle(stored.directoryPath), stored));
        }
    }

    const savedTakes = [...takes.values()]
        .filter((take) => !missingIds.has(take.id))
        .map((take) => reconcileZip(take, storage))
        .filter((take) => take !== index.getTake(take.id));
    await index.applyChanges({ savedTakes, removedIds: [...missingIds] });
}

function reconcileZip(take: Take, storage: TakeStorage): Take {
    if (take.state !== 'exported') {
        return take;
    }
    const zip = storage.findZip(take);
    return zip?.path === take.zip?.path ? take : applyZip(take, zip);
}
