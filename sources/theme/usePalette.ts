import { createContext, use } from 'react';
import { useUnistyles } from 'react-native-unistyles';

import type { Palette } from './palettes';

/** Overrides the theme's palette for a subtree, such as the Capture screen, which is always dark. */
export const PaletteContext = createContext<Palette | null>(null);

export function usePalette(): Palette {
    const { theme } = useUnistyles();
    return use(PaletteContext) ?? theme.colors;
}
