import type { ImageSize } from '@capture-engine';
import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '@/components/Icon';
import { IconLabel } from '@/components/IconLabel';
import { Touchable } from '@/components/Touchable';
import { useServices } from '@/services/ServicesContext';
import { getMoviePath, type Take } from '@/takes/take';
import { text } from '@/text';
import { darkPalette } from '@/theme/palettes';
import { radii, spacing } from '@/theme/tokens';
import { PaletteContext } from '@/theme/usePalette';

import { TakeThumbnail } from '../shared/TakeThumbnail';

const PLAY_BUTTON_SIZE = 64;

function MovieView({ moviePath, size }: { moviePath: string; size: ImageSize }): ReactNode {
    const { getFileUri } = useServices();
    const uri = useMemo(() => getFileUri(moviePath), [getFileUri, moviePath]);
    const player = useVideoPlayer(uri);
    const { status } = useEvent(player, 'statusChange', { status: player.status });
    useEffect(() => {
        player.play();
    }, [player]);

    if (status === 'error') {
        return (
            <View style={[styles.poster, size]}>
                <IconLabel icon="alert-circle" iconColor="accentText" label={text.takeDetail.playbackFailed} />
            </View>
        );
    }
    return (
        <VideoView
            accessibilityLabel={text.takeDetail.video}
            player={player}
            nativeControls
            surfaceType="textureView"
            style={size}
        />
    );
}

/** Shows the thumbnail until it is tapped, so that opening a take does not claim the audio session or a decoder. */
export function TakePlayer({ take, size }: { take: Take; size: ImageSize }): ReactNode {
    const moviePath = getMoviePath(take);
    // A rename moves the movie, which returns the player to the thumbnail.
    const [playingPath, setPlayingPath] = useState<string | null>(null);
    return (
        <PaletteContext value={darkPalette}>
            <View style={[styles.stage, { minWidth: size.width, height: size.height }]}>
                {playingPath === moviePath ? (
                    <MovieView moviePath={moviePath} size={size} />
                ) : (
                    <Touchable
                        aria-label={text.takeDetail.play}
                        onPress={() => setPlayingPath(moviePath)}
                        style={[styles.poster, size]}
                    >
                        <TakeThumbnail take={take} />
                        <View style={styles.playButton}>
                            <Icon name="play" size="lg" />
                        </View>
                    </Touchable>
                )}
            </View>
        </PaletteContext>
    );
}

const styles = StyleSheet.create({
    stage: { alignItems: 'center', overflow: 'hidden', borderRadius: radii.lg, backgroundColor: darkPalette.card },
    poster: { alignItems: 'center', justifyContent: 'center' },
    playButton: {
        width: PLAY_BUTTON_SIZE,
        height: PLAY_BUTTON_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        // Centres the triangle optically.
        paddingLeft: spacing.xs,
        borderRadius: radii.pill,
        backgroundColor: darkPalette.overlay,
    },
});
