import { lensSchema, parseJson } from '@capture-engine';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import type { PermissionStatus, Services } from '@/services/services';

const STORAGE_KEY = 'settings';

/** A missing or invalid field takes its default and leaves the others as they are. */
export const settingsSchema = z.object({
    micEnabled: z.boolean().catch(false),
    motionEnabled: z.boolean().catch(false),
    gpsEnabled: z.boolean().catch(false),
    depthEnabled: z.boolean().catch(true),
    preferredLens: lensSchema.catch('ultraWide'),
});

export type Settings = z.infer<typeof settingsSchema>;

const SETTING_BY_PERMISSION = { microphone: 'micEnabled', location: 'gpsEnabled' } as const;
export type SensorPermission = keyof typeof SETTING_BY_PERMISSION;
export type PermissionProblem = 'refused' | 'approximate';

export interface SettingsState {
    settings: Settings;
    /** Set for a sensor that the user turned on, but that the system does not fully allow. */
    permissionProblems: Record<SensorPermission, PermissionProblem | null>;
    hasSaveFailed: boolean;
    loadSettings(): Promise<void>;
    updateSettings(changes: Partial<Settings>): void;
    /** Turning a sensor on asks for its permission, and it stays off after a refusal. */
    setSensorEnabled(permission: SensorPermission, isEnabled: boolean): Promise<void>;
    /** Applies what the user changed in system settings. */
    refreshPermissions(): Promise<void>;
}

function getPermissionProblem(status: PermissionStatus): PermissionProblem | null {
    if (status === 'granted') {
        return null;
    }
    return status === 'approximate' ? 'approximate' : 'refused';
}

export function createSettingsStore({ storage, permissions }: Services): StoreApi<SettingsState> {
    return createStore<SettingsState>((set, get) => {
        function applyProblem(permission: SensorPermission, problem: PermissionProblem | null): void {
            set({ permissionProblems: { ...get().permissionProblems, [permission]: problem } });
            if (problem === 'refused') {
                get().updateSettings({ [SETTING_BY_PERMISSION[permission]]: false });
            }
        }

        async function refreshPermission(permission: SensorPermission): Promise<void> {
            const { settings, permissionProblems } = get();
            if (settings[SETTING_BY_PERMISSION[permission]] || permissionProblems[permission] !== null) {
                applyProblem(permission, getPermissionProblem(await permissions.getStatus(permission)));
            }
        }

        return {
            settings: settingsSchema.parse({}),
            permissionProblems: { microphone: null, location: null },
            hasSaveFailed: false,

            async loadSettings() {
                const storedText = await storage.getItem(STORAGE_KEY);
                set({ settings: parseJson(settingsSchema, storedText ?? '') ?? get().settings });
                await get().refreshPermissions();
            },

            updateSettings(changes) {
                const settings = { ...get().settings, ...changes };
                set({ settings });
                storage.setItem(STORAGE_KEY, JSON.stringify(settings)).then(
                    () => set({ hasSaveFailed: false }),
                    () => set({ hasSaveFailed: true }),
                );
            },

            async setSensorEnabled(permission, isEnabled) {
                const problem = isEnabled
                    ? getPermissionProblem(await permissions.requestPermission(permission))
                    : null;
                get().updateSettings({ [SETTING_BY_PERMISSION[permission]]: isEnabled });
                applyProblem(permission, problem);
            },

            async refreshPermissions() {
                await Promise.all([refreshPermission('microphone'), refreshPermission('location')]);
            },
        };
    });
}
