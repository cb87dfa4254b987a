import { getCaptureLayout } from './captureLayout';

test.each([
    ['a phone uses its full width', { width: 390, height: 763 }, { width: 390, height: 520 }],
    ['a short phone uses its full width too', { width: 375, height: 647 }, { width: 375, height: 500 }],
    ['a phone in landscape uses its full height', { width: 750, height: 369 }, { width: 492, height: 369 }],
    ['a tablet leaves room for the controls', { width: 1024, height: 1320 }, { width: 840, height: 1120 }],
    ['a tablet in landscape leaves room for the column', { width: 1348, height: 980 }, { width: 1200, height: 900 }],
])('the preview on %s', (_name, safeArea, expected) => {
    expect(getCaptureLayout(safeArea, { width: 1920, height: 1440 }).previewSize).toEqual(expected);
});

test('a 16:9 preview is not cropped', () => {
    const { previewSize } = getCaptureLayout({ width: 412, height: 692 }, { width: 1920, height: 1080 });
    expect(previewSize).toEqual({ width: 360, height: 640 });
});
