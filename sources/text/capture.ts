import type { TrackingReason } from '@capture-engine';

import { formatCount } from './format';

export const capture = {
    title: 'Capture',
    preview: 'Camera preview',
    record: 'Record',
    stop: 'Stop',
    recording: 'Recording',
    starting: 'Starting camera…',
    depthOn: 'Depth on',
    lens: 'Lens',
    firstTakeHint: 'Move slowly, cover several angles',
    videoFormat: (fps: number): string => `HD · ${fps} FPS`,
    remainingTime(remainingS: number): string {
        const minutes = Math.floor(remainingS / 60);
        if (minutes >= 120) {
            return `${formatCount(Math.floor(minutes / 60))} h left`;
        }
        return minutes < 1 ? '<1 min left' : `${minutes} min left`;
    },

    trackingNormal: 'Normal',
    trackingNotAvailable: 'Not available',
    trackingLimited: {
        initializing: 'Limited: starting up',
        excessiveMotion: 'Limited: moving too fast',
        insufficientFeatures: 'Limited: too little detail',
        insufficientLight: 'Limited: too dark',
        relocalizing: 'Limited: finding position',
        unknown: 'Limited: unsteady',
    } satisfies Record<TrackingReason, string>,
    trackingInstructions: {
        initializing: 'Move slowly from side to side',
        excessiveMotion: 'Slow down to regain tracking',
        insufficientFeatures: 'Point at something with more texture',
        insufficientLight: 'Add light or move somewhere brighter',
        relocalizing: 'Point at an area you already covered',
        unknown: 'Hold still for a moment',
    } satisfies Record<TrackingReason, string>,
    trackingLabel: (status: string): string => `Tracking: ${status}`,

    notEnoughSpace: 'Not enough space',
    noSpace: 'No space',
    freeSpaceInstruction: (size: string): string => `Free up ${size} to record`,
    takeTooShort: 'Take too short',
    sensorRefused: 'A sensor’s access is off. Check Capture Settings.',
    recordingFailed: 'Couldn’t start recording. Try again.',
    stopCauses: {
        interrupted: 'Recording was interrupted',
        terminated: 'Recording was interrupted',
        storageFull: 'Storage is full',
        thermalStateCritical: 'The device is too hot to record',
        encoderOverloaded: 'The device couldn’t keep up',
        writeFailed: 'Couldn’t write to storage',
    },

    welcome: {
        title: 'Welcome to Frustum',
        camera: {
            title: 'Record a real scene',
            detail: 'Frustum uses the camera to record video and to track how you move.',
        },
        exporting: {
            title: 'Open it in 3D',
            detail: 'Export one ZIP for Blender, AI agents and reconstruction tools.',
        },
        privacy: {
            title: 'Keep it private',
            detail: 'No account and no uploads. A take leaves this device only when you share it.',
        },
    },
    blockers: {
        permissionDenied: {
            title: 'Camera access is off',
            message: 'Frustum can’t record without the camera. Turn on its access in Settings.',
        },
        unsupported: {
            title: 'This device can’t record takes',
            message:
                'Capture needs world tracking, which this device doesn’t support. You can still open and export takes in the Library.',
        },
        installRequired: {
            title: 'AR services needed',
            message:
                'Frustum tracks the camera with Google Play Services for AR. Install or update it once, then record offline.',
        },
        checkFailed: {
            title: 'Couldn’t check AR support',
            message: 'Google Play needs a connection once to confirm that this device supports world tracking.',
        },
        failed: {
            title: 'The camera stopped',
            message: 'Close any other app that is using the camera, then try again.',
        },
    },
    continue: 'Continue',
    install: 'Install',
};
