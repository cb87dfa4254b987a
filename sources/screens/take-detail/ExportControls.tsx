import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTakesStore } from '@/stores/stores';
import type { Take } from '@/takes/take';
import { text } from '@/text';
import { spacing } from '@/theme/tokens';

import { ExportProgress } from './ExportProgress';
import { ShareControls } from './ShareControls';
import { describeExportError } from './takeDescriptions';

/** With large text the message scrolls, so that Try Again stays on the screen. */
const MAX_MESSAGE_HEIGHT_RATIO = 0.4;

function ExportFailure({ message, onRetry }: { message: string; onRetry(): void }): ReactNode {
    const { height } = useWindowDimensions();
    useAnnouncement(message);
    return (
        <View style={styles.failure}>
            <Card>
                <ScrollView alwaysBounceVertical={false} style={{ maxHeight: height * MAX_MESSAGE_HEIGHT_RATIO }}>
                    <Notice title={text.takeDetail.exportFailed} message={message} />
                </ScrollView>
            </Card>
            <Button icon="refresh" label={text.common.tryAgain} onPress={onRetry} />
        </View>
    );
}

/** The screen's primary action: Export ZIP, then its progress, then Share. */
export function ExportControls({ take }: { take: Take }): ReactNode {
    const error = useTakesStore((state) => state.exportStatuses[take.id]?.error);
    const exportTake = useTakesStore((state) => state.exportTake);
    const startExport = (): void => void exportTake(take.id);

    if (take.state === 'exporting') {
        return <ExportProgress takeId={take.id} />;
    }
    if (take.zip !== null) {
        return <ShareControls take={take} zip={take.zip} />;
    }
    if (error !== undefined) {
        return <ExportFailure message={describeExportError(error)} onRetry={startExport} />;
    }
    return <Button icon="archive-outline" label={text.takeDetail.exportZip} onPress={startExport} />;
}

const styles = StyleSheet.create({
    failure: { gap: spacing.md },
});
