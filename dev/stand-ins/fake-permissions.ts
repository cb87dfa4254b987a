import type { PermissionName, PermissionService, PermissionStatus } from '@/services/services';

export type PermissionStatuses = Record<PermissionName, PermissionStatus>;

/** The system's permission prompts, with a user who gives the `answers`. */
export class FakePermissions implements PermissionService {
    readonly statuses: PermissionStatuses = { camera: 'granted', microphone: 'requestable', location: 'requestable' };
    readonly answers: PermissionStatuses = { camera: 'granted', microphone: 'granted', location: 'granted' };
    /** Called before each change. */
    beforeChange: () => void = () => {};

    async getStatus(name: PermissionName): Promise<PermissionStatus> {
        return this.statuses[name];
    }

    async requestPermission(name: PermissionName): Promise<PermissionStatus> {
        if (this.statuses[name] === 'requestable') {
            this.beforeChange();
            this.statuses[name] = this.answers[name];
        }
        return this.statuses[name];
    }

    async openSystemSettings(): Promise<void> {}
}
