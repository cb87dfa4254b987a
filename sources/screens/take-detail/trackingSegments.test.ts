import { createTrackingSegments } from './trackingSegments';

test('a take without gaps is one tracked segment', () => {
    expect(createTrackingSegments(900, [])).toEqual([{ isTracked: true, cellCount: 60 }]);
});

test('a gap keeps its position and proportion', () => {
    expect(createTrackingSegments(900, [{ firstFrameIndex: 150, lastFrameIndex: 449 }])).toEqual([
        { isTracked: true, cellCount: 10 },
        { isTracked: false, cellCount: 20 },
        { isTracked: true, cellCount: 30 },
    ]);
});

test('a gap of one frame in 30 minutes is visible', () => {
    const segments = createTrackingSegments(54_000, [{ firstFrameIndex: 53_999, lastFrameIndex: 53_999 }]);
    expect(segments.at(-1)).toEqual({ isTracked: false, cellCount: 1 });
});
