import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import appMark from '@/assets/images/splash-icon.png';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { text } from '@/text';
import { sizes, spacing } from '@/theme/tokens';

const MAX_WIDTH = 420;
const MAX_HEIGHT = 680;
const MARK_HEIGHT_RATIO = 0.17;

/** The first launch: says what the camera is for, before the system asks for access to it. */
export function WelcomePanel({ onContinue }: { onContinue(): void }): ReactNode {
    const { height } = useWindowDimensions();
    const markSize = height * MARK_HEIGHT_RATIO;
    const { title, camera, exporting, privacy } = text.capture.welcome;
    return (
        <View style={styles.panel}>
            <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
                <View style={styles.heading}>
                    {height >= sizes.minHeightForArtwork && (
                        <Image aria-hidden source={appMark} style={{ width: markSize, height: markSize }} />
                    )}
                    <Text role="heading" variant="title" style={styles.title}>
                        {title}
                    </Text>
                </View>
                <ListRow symbol="videocam-outline" {...camera} />
                <ListRow symbol="cube-outline" {...exporting} />
                <ListRow symbol="lock-closed-outline" {...privacy} />
            </ScrollView>
            <View style={styles.action}>
                <Button label={text.capture.continue} onPress={onContinue} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    panel: {
        flex: 1,
        width: '100%',
        maxWidth: MAX_WIDTH,
        maxHeight: MAX_HEIGHT,
        margin: 'auto',
        paddingHorizontal: spacing.lg,
    },
    content: { flexGrow: 1, justifyContent: 'center' },
    heading: { alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.md },
    title: { textAlign: 'center' },
    action: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
