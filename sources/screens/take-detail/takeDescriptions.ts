import { parseNote, type CaptureError } from '@capture-engine';

import type { Take } from '@/takes/take';
import { text } from '@/text';
import { formatBytes, formatDuration } from '@/text/format';

export function describeTracking({ trackingGaps, acceptedFrames, fps }: Take): string {
    const [firstGap] = trackingGaps;
    if (firstGap === undefined) {
        return text.takeDetail.trackingComplete;
    }
    return acceptedFrames === 0
        ? text.takeDetail.trackingAbsent
        : text.takeDetail.trackingGaps(trackingGaps.length, formatDuration(firstGap.firstFrameIndex / fps));
}

function describeNote(note: string): string {
    const parsedNote = parseNote(note);
    switch (parsedNote.kind) {
        case 'streamStopped':
            return text.takeDetail.streamStopped(parsedNote);
        case 'unknown':
            return parsedNote.note;
        default:
            return text.takeDetail.notes[parsedNote.kind];
    }
}

/** Lists what the user should know before relying on the take. */
export function listWarnings({ notes, acceptedFrames, poseDiscontinuities, fps }: Take): string[] {
    const warnings = notes.map(describeNote);
    const [firstJumpIndex] = poseDiscontinuities;
    if (acceptedFrames === 0) {
        warnings.push(text.takeDetail.noAcceptedFrames);
    }
    if (firstJumpIndex !== undefined) {
        warnings.push(
            text.takeDetail.poseDiscontinuities(poseDiscontinuities.length, formatDuration(firstJumpIndex / fps)),
        );
    }
    return warnings;
}

export function describeExportError({ code, path, missingBytes = 0 }: CaptureError): string {
    const { exportErrors } = text.takeDetail;
    switch (code) {
        case 'not_enough_space':
            return exportErrors.notEnoughSpace(formatBytes(missingBytes));
        case 'storage_full':
            return exportErrors.storageFull;
        case 'file_missing':
            return exportErrors.fileMissing(path);
        case 'invalid_package':
            return exportErrors.fileDamaged(path);
        default:
            return exportErrors.other;
    }
}
