import { Camera } from 'expo-camera';
import { openSettings } from 'expo-linking';
import {
    getForegroundPermissionsAsync,
    requestForegroundPermissionsAsync,
    type LocationPermissionResponse,
} from 'expo-location';

import type { PermissionName, PermissionService, PermissionStatus } from './services';

type PermissionCall = () => Promise<LocationPermissionResponse>;

const PERMISSION_CALLS: Record<PermissionName, { get: PermissionCall; request: PermissionCall }> = {
    camera: { get: Camera.getCameraPermissionsAsync, request: Camera.requestCameraPermissionsAsync },
    microphone: { get: Camera.getMicrophonePermissionsAsync, request: Camera.requestMicrophonePermissionsAsync },
    location: { get: getForegroundPermissionsAsync, request: requestForegroundPermissionsAsync },
};

function toPermissionStatus({ granted, canAskAgain, ios, android }: LocationPermissionResponse): PermissionStatus {
    if (!granted) {
        return canAskAgain ? 'requestable' : 'denied';
    }
    return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'granted';
}

export const devicePermissions: PermissionService = {
    getStatus: async (name) => toPermissionStatus(await PERMISSION_CALLS[name].get()),
    requestPermission: async (name) => toPermissionStatus(await PERMISSION_CALLS[name].request()),
    openSystemSettings: openSettings,
};
