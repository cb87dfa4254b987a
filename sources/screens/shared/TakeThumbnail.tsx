import { Image } from 'expo-image';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet as NativeStyleSheet, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Take } from '@/takes/take';
import { usePalette } from '@/theme/usePalette';

import { useThumbnailUri } from './useThumbnailUri';

/** Fills its parent with the take's thumbnail, or with `children` while there is none. */
export function TakeThumbnail({ take, children }: PropsWithChildren<{ take: Take }>): ReactNode {
    const palette = usePalette();
    const uri = useThumbnailUri(take);
    return (
        <View aria-hidden style={[styles.container, { backgroundColor: palette.border }]}>
            {uri === undefined ? (
                children
            ) : (
                // The image cache is in memory only, so that no picture outlives a deleted take.
                <Image
                    testID="thumbnail"
                    source={{ uri }}
                    recyclingKey={take.id}
                    cachePolicy="memory"
                    style={NativeStyleSheet.absoluteFill}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
