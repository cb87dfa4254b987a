import { StyleSheet } from 'react-native-unistyles';

import { darkPalette, lightPalette, type Palette } from './palettes';

declare module 'react-native-unistyles' {
    export interface UnistylesThemes {
        light: { colors: Palette };
        dark: { colors: Palette };
    }
}

StyleSheet.configure({
    themes: { light: { colors: lightPalette }, dark: { colors: darkPalette } },
    settings: { adaptiveThemes: true },
});
