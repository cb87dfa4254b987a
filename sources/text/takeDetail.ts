import type { NoteKind, StreamStoppedEvent } from '@capture-engine';

import { formatCount, formatDuration } from './format';

function describeOccurrences(count: number, firstTime: string): string {
    return count === 1 ? `once, at ${firstTime}` : `${formatCount(count)} times, first at ${firstTime}`;
}

const COPY_INSTEAD = 'The take’s folder in Files is already a complete package that you can copy to a computer.';

export const takeDetail = {
    play: 'Play video',
    playbackFailed: 'The video can’t be played',
    video: 'Video',
    frames: 'Frames',
    accepted: 'Accepted',
    gpsSamples: 'GPS samples',
    trackingComplete: 'Tracking was normal throughout',
    trackingGaps: (count: number, firstTime: string): string =>
        `Tracking was limited ${describeOccurrences(count, firstTime)}`,
    trackingAbsent: 'Tracking was limited throughout',
    sensorsSection: 'Sensors included',
    pose: 'Pose',
    sensorLabel: (name: string, isIncluded: boolean): string => `${name}: ${isIncluded ? 'included' : 'not included'}`,
    packageSection: 'Package',
    videoFormat: (width: number, height: number, fps: number): string => `${width}×${height} · ${fps} FPS`,
    size: 'Size',
    location: 'In Files',

    noAcceptedFrames: 'No frame was tracked, so this take has video but no camera path.',
    poseDiscontinuities: (count: number, firstTime: string): string =>
        `The camera position jumped ${describeOccurrences(count, firstTime)}. Blender marks each jump on its timeline.`,
    streamStopped({ stream, reason, t }: StreamStoppedEvent): string {
        const cause = reason === 'permissionRevoked' ? 'its access was turned off' : 'it became unavailable';
        return `${stream === 'gps' ? 'GPS' : 'The microphone'} stopped at ${formatDuration(t)} because ${cause}.`;
    },
    notes: {
        audioMissing: 'The microphone was on, but no sound arrived.',
        gpsNoFix: 'GPS was on, but it found no position.',
        gpsApproximate: 'Precise location was off, and approximate positions aren’t recorded.',
        movieUnreadable: 'The video can’t be read.',
        movieIncomplete: 'Part of the video is missing.',
        framesDamaged: 'Part of the camera path or depth is damaged.',
        interrupted: 'Recording stopped for an interruption, such as a call or leaving Frustum.',
        storageFull: 'Recording stopped because storage was full.',
        thermalStateCritical: 'Recording stopped because the device got too hot.',
        encoderOverloaded: 'Recording stopped because the device couldn’t keep up.',
        writeFailed: 'Recording stopped because of a storage error.',
        terminated: 'Frustum closed during this take and recovered it. The last moments may be missing.',
        notFinalized: 'This take couldn’t be finished.',
    } satisfies Record<NoteKind, string>,

    exportZip: 'Export ZIP',
    exporting: 'Exporting',
    exportPreparing: 'Preparing…',
    exportProgress: (written: string, total: string): string => `${written} of ${total}`,
    exported: (size: string): string => `ZIP ready · ${size}`,
    includesLocation: 'Includes location',
    share: 'Share',
    shareFailed: 'Couldn’t open the share sheet. Try again.',
    zipRemoved: 'The ZIP was removed. Export it again.',
    exportFailed: 'Export failed',
    exportErrors: {
        notEnoughSpace: (size: string): string => `The ZIP needs ${size} more free space. ${COPY_INSTEAD}`,
        storageFull: `Storage filled up. ${COPY_INSTEAD}`,
        fileMissing: (path = 'A file'): string => `${path} is missing from this take’s folder. Put it back in Files.`,
        fileDamaged: (path = 'A file'): string => `${path} in this take’s folder was changed or is damaged.`,
        other: 'The ZIP couldn’t be written. The take itself is unharmed.',
    },

    deleteTake: (title: string): string => `Delete ${title}`,
    rename: 'Rename',
    renameTitle: 'Rename Take',
    titleField: 'Title',
    save: 'Save',
    renameFailed: 'Couldn’t rename the take. Try again.',

    savingTitle: 'Saving this take',
    savingMessage: 'A long take can need a few seconds.',
    unsavedTitle: 'This take isn’t saved yet',
    unsavedMessage: 'Frustum couldn’t write to storage. The recording is safe: free up some space, then try again.',
    saveFailedAgain: 'Still couldn’t save the take.',
    failedTitle: 'This take couldn’t be finished',
    failedMessage: 'The recording is damaged, so it can’t be played or exported. What remains is in Files, untouched.',
    removedTitle: 'This take is gone',
    removedMessage: 'It was moved or deleted in Files.',
    goBack: 'Go Back',
};
