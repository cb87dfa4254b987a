export const darkPalette = {
    background: '#070A0B',
    card: '#0F1618',
    /** The card fill for anything over a camera image. */
    overlay: 'rgba(15, 22, 24, 0.86)',
    /** The background where it overlaps a camera image. */
    backgroundOverlay: 'rgba(7, 10, 11, 0.72)',
    backdrop: 'rgba(0, 0, 0, 0.66)',
    border: 'rgba(238, 248, 250, 0.13)',
    /** The unfilled part of a toggle or progress bar. */
    track: '#2B3538',
    textPrimary: '#F3EFE7',
    textSecondary: '#C8C0B4',
    /** For chevrons and placeholders; too faint for text. */
    glyph: '#7A8790',
    accent: '#FFB22E',
    accentText: '#FFB22E',
    accentTint: 'rgba(255, 178, 46, 0.13)',
    onAccent: '#080A0B',
    success: '#50C878',
    danger: '#EF3D3D',
    dangerText: '#FF7A72',
    onDanger: '#080A0B',
    knob: '#FFFFFF',
};

export type Palette = typeof darkPalette;
export type ColorName = keyof Palette;

export const lightPalette: Palette = {
    background: '#EEF4F6',
    card: '#FDFEFE',
    overlay: 'rgba(253, 254, 254, 0.86)',
    backgroundOverlay: 'rgba(238, 244, 246, 0.72)',
    backdrop: 'rgba(14, 23, 32, 0.45)',
    border: 'rgba(28, 44, 52, 0.14)',
    track: '#C9D3D8',
    textPrimary: '#0E1720',
    textSecondary: '#485866',
    glyph: '#75828C',
    accent: '#D99012',
    accentText: '#955A00',
    accentTint: 'rgba(217, 144, 18, 0.12)',
    onAccent: '#080A0B',
    success: '#0F6F3E',
    danger: '#BE332C',
    dangerText: '#BE332C',
    onDanger: '#FFFFFF',
    knob: '#FFFFFF',
};
