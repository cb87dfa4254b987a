import type { ComponentType } from 'react';
import { View, type ViewProps } from 'react-native';

import { useSessionStore } from '@/stores/stores';

import type { FakeDriver } from '../stand-ins/fake-driver';

const TICK_INTERVAL_MS = 100;
/** The sample has one lens, so the preview imitates the narrower one by cropping. */
const WIDE_LENS_ZOOM = 1.35;

/** Makes the driver record in real time. */
export function startCameraClock(driver: FakeDriver): void {
    let startedAtMs = performance.now();
    setInterval(() => {
        if (driver.recording === null) {
            startedAtMs = performance.now();
        } else {
            const dueFrameCount = Math.floor(((performance.now() - startedAtMs) / 1000) * driver.source.format.fps);
            void driver.recordFrames(dueFrameCount - driver.recording.frameCount);
        }
    }, TICK_INTERVAL_MS);
}

/** Creates a preview that loops the movie at `movieUri`. */
export function createSamplePreview(movieUri: string): ComponentType<ViewProps> {
    return function SamplePreview(props: ViewProps) {
        const isRunning = useSessionStore((state) => state.isRunning);
        const isZoomed = useSessionStore((state) => state.session?.format.lens !== state.availableLenses[0]);
        const style = {
            width: '100%',
            height: '100%',
            objectFit: 'cover',
            scale: isZoomed ? WIDE_LENS_ZOOM : 1,
        } as const;
        return (
            <View {...props}>
                {isRunning && <video src={movieUri} autoPlay loop muted playsInline style={style} />}
            </View>
        );
    };
}
