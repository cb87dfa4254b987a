import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { darkPalette } from '@/theme/palettes';
import { spacing, typography } from '@/theme/tokens';

import { LANDSCAPE_DECK_WIDTH, PORTRAIT_DECK_HEIGHT } from './captureLayout';
import { LibraryButton, SettingsButton } from './NavigationButtons';
import { FormatReadout, RemainingTimeReadout, Timer } from './Readouts';
import { RecordButton } from './RecordButton';

/** Keeps the controls within one hand's reach on a tablet. */
const MAX_CONTROLS_LENGTH = 480;

interface DeckProps {
    /** Without a camera, the deck only leads to the other screens. */
    hasCamera: boolean;
}

export function PortraitDeck({ hasCamera }: DeckProps): ReactNode {
    return (
        <View style={[styles.portraitDeck, { flexGrow: hasCamera ? 1 : 0 }]}>
            {hasCamera && (
                <View style={[styles.row, styles.readoutRow]}>
                    <View style={styles.leadingReadout}>
                        <FormatReadout />
                    </View>
                    <Timer />
                    <View style={styles.trailingReadout}>
                        <RemainingTimeReadout />
                    </View>
                </View>
            )}
            <View style={[styles.row, styles.buttonRow]}>
                <LibraryButton />
                {hasCamera && <RecordButton />}
                <SettingsButton />
            </View>
        </View>
    );
}

export function LandscapeDeck({ hasCamera }: DeckProps): ReactNode {
    return (
        <View style={styles.landscapeDeck}>
            <View style={styles.columnEnd}>{hasCamera && <Timer />}</View>
            <SettingsButton />
            {hasCamera && <RecordButton />}
            <LibraryButton />
            <View style={styles.columnEnd}>
                {hasCamera && <FormatReadout />}
                {hasCamera && <RemainingTimeReadout />}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    portraitDeck: {
        minHeight: PORTRAIT_DECK_HEIGHT,
        alignItems: 'center',
        backgroundColor: darkPalette.backgroundOverlay,
    },
    row: { width: '100%', maxWidth: MAX_CONTROLS_LENGTH, flexDirection: 'row', alignItems: 'center' },
    readoutRow: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
    leadingReadout: { flex: 1, alignItems: 'flex-start' },
    trailingReadout: { flex: 1, alignItems: 'flex-end' },
    buttonRow: { flexGrow: 1, justifyContent: 'space-between', paddingHorizontal: spacing.xxl },
    landscapeDeck: {
        width: LANDSCAPE_DECK_WIDTH,
        height: '100%',
        maxHeight: MAX_CONTROLS_LENGTH,
        alignSelf: 'center',
        alignItems: 'center',
        justifyContent: 'space-evenly',
    },
    columnEnd: { minHeight: typography.timer.lineHeight, alignItems: 'center', justifyContent: 'center' },
});
