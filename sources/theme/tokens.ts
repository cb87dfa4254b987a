import { Easing } from 'react-native-reanimated';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radii = { sm: 8, md: 12, lg: 16, pill: 999 };
export const iconSizes = { sm: 14, md: 18, lg: 24, xl: 40 };
export const sizes = {
    touchTarget: 44,
    maxContentWidth: 800,
    maxMessageWidth: 340,
    /** In a lower window, artwork would push a message's actions out of view. */
    minHeightForArtwork: 480,
};
export const opacities = { pressed: 0.6, disabled: 0.4 };

const SANS = 'IBMPlexSans_400Regular';
const SANS_SEMIBOLD = 'IBMPlexSans_600SemiBold';
const MONO = 'IBMPlexMono_400Regular';

export const typography = {
    title: { fontFamily: SANS_SEMIBOLD, fontSize: 22, lineHeight: 28 },
    headline: { fontFamily: SANS_SEMIBOLD, fontSize: 17, lineHeight: 22 },
    body: { fontFamily: SANS, fontSize: 17, lineHeight: 22 },
    callout: { fontFamily: SANS, fontSize: 15, lineHeight: 21 },
    calloutStrong: { fontFamily: SANS_SEMIBOLD, fontSize: 15, lineHeight: 21 },
    footnote: { fontFamily: SANS, fontSize: 13, lineHeight: 18 },
    footnoteStrong: { fontFamily: SANS_SEMIBOLD, fontSize: 13, lineHeight: 18 },
    captionStrong: { fontFamily: SANS_SEMIBOLD, fontSize: 12, lineHeight: 16 },
    timer: { fontFamily: MONO, fontSize: 28, lineHeight: 36 },
    figure: { fontFamily: MONO, fontSize: 22, lineHeight: 28 },
    code: { fontFamily: MONO, fontSize: 13, lineHeight: 18 },
    codeCaption: { fontFamily: MONO, fontSize: 12, lineHeight: 16 },
};

export type TextVariant = keyof typeof typography;

/** Text follows the system size up to 200%. */
export const MAX_FONT_SCALE = 2;

const easing = Easing.bezier(0.2, 0.8, 0.2, 1);

/** Configurations for `withTiming`, which skips the animation under Reduce Motion. */
export const timings = {
    fast: { duration: 120, easing },
    normal: { duration: 180, easing },
    slow: { duration: 260, easing },
};
