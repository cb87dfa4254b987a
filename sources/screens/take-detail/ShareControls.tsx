import type { ZipFile } from '@capture-engine';
import { useRef, type ReactNode } from 'react';
import { View, type LayoutRectangle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/Button';
import { IconLabel } from '@/components/IconLabel';
import { useShowToast } from '@/components/toast/ToastProvider';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useTakesStore } from '@/stores/stores';
import type { Take } from '@/takes/take';
import { text } from '@/text';
import { formatBytes } from '@/text/format';
import { spacing } from '@/theme/tokens';

function measureInWindow(view: View): Promise<LayoutRectangle> {
    return new Promise((resolve) => view.measureInWindow((x, y, width, height) => resolve({ x, y, width, height })));
}

export function ShareControls({ take, zip }: { take: Take; zip: ZipFile }): ReactNode {
    const shareTake = useTakesStore((state) => state.shareTake);
    const showToast = useShowToast();
    const anchorRef = useRef<View>(null);
    const status = text.takeDetail.exported(formatBytes(zip.sizeBytes));
    useAnnouncement(status);

    const openShareSheet = useAsyncAction(async () => {
        if (anchorRef.current === null) {
            return;
        }
        try {
            const isShared = await shareTake(take.id, await measureInWindow(anchorRef.current));
            if (!isShared) {
                showToast(text.takeDetail.zipRemoved);
            }
        } catch {
            showToast(text.takeDetail.shareFailed);
        }
    });

    return (
        <View ref={anchorRef} collapsable={false} style={styles.controls}>
            <View style={styles.facts}>
                <IconLabel icon="checkmark-circle" iconColor="success" label={status} />
                {take.gpsSampleCount > 0 && (
                    <IconLabel icon="location" iconColor="accentText" label={text.takeDetail.includesLocation} />
                )}
            </View>
            <Button icon="share-outline" label={text.takeDetail.share} onPress={openShareSheet} />
        </View>
    );
}

const styles = StyleSheet.create({
    controls: { gap: spacing.md },
    facts: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        columnGap: spacing.md,
        paddingHorizontal: spacing.xs,
    },
});
