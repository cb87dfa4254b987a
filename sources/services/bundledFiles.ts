import type { BundledFiles } from '@capture-engine';
import { Asset } from 'expo-asset';

import importerModuleId from '../../take-package/import_take.py';
import readmeModuleId from '../../take-package/README.md';

/** Creates a loader that keeps the text in memory, because the system can purge the assets' cached copies. */
export function createBundledFilesLoader(readUri: (uri: string) => Promise<string>): () => Promise<BundledFiles> {
    async function readAsset(moduleId: number): Promise<string> {
        const asset = await Asset.fromModule(moduleId).downloadAsync();
        return readUri(asset.localUri ?? asset.uri);
    }

    let files: BundledFiles | undefined;
    return async () => {
        files ??= { readme: await readAsset(readmeModuleId), importer: await readAsset(importerModuleId) };
        return files;
    };
}
