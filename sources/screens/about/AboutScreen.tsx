import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import appIcon from '@/assets/images/icon.png';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Text } from '@/components/Text';
import { ValueRow } from '@/components/ValueRow';
import { useServices } from '@/services/ServicesContext';
import { text } from '@/text';
import { spacing } from '@/theme/tokens';

const ICON_SIZE = { width: 64, height: 64 };

function AppIdentity(): ReactNode {
    const { appVersion } = useServices();
    return (
        <View accessible style={styles.identity}>
            <Card>
                <Image source={appIcon} style={ICON_SIZE} />
            </Card>
            <View style={styles.identityLabels}>
                <Text variant="title">{text.common.appName}</Text>
                <Text variant="footnote" color="textSecondary">
                    {text.about.tagline}
                </Text>
                <Text variant="footnote" color="textSecondary">
                    {text.about.version(appVersion)}
                </Text>
            </View>
        </View>
    );
}

function ArCoreDisclosure(): ReactNode {
    const { openUrl } = useServices();
    return text.about.arCoreDisclosure.map(({ text: label, url }) =>
        url === undefined ? (
            label
        ) : (
            <Text
                key={url}
                role="link"
                variant="footnote"
                color="accentText"
                style={styles.link}
                onPress={() => void openUrl(url)}
            >
                {label}
            </Text>
        ),
    );
}

function FileSection({ title, files }: { title: string; files: Record<string, string> }): ReactNode {
    return (
        <ListSection title={title}>
            {Object.entries(files).map(([name, description]) => (
                <ValueRow key={name} label={name} labelVariant="code" value={description} valueVariant="footnote" />
            ))}
        </ListSection>
    );
}

export function AboutScreen(): ReactNode {
    const { platform } = useServices();
    return (
        <ScreenScrollView>
            <AppIdentity />
            <ListSection footer={platform === 'android' ? <ArCoreDisclosure /> : undefined}>
                <ListRow
                    symbol="lock-closed-outline"
                    title={text.about.noUploadTitle}
                    detail={text.about.noUploadDetail}
                />
                <ListRow
                    symbol="cloud-offline-outline"
                    title={text.about.noBackupTitle}
                    detail={text.about.noBackupDetail}
                />
            </ListSection>
            <ListSection title={text.about.blenderSection} footer={text.about.blenderFooter}>
                {text.about.blenderSteps.map((step, index) => (
                    <ListRow key={step} symbol={index + 1} title={step} />
                ))}
            </ListSection>
            <FileSection title={text.about.packageSection} files={text.about.packageFiles} />
            <FileSection title={text.about.depthSection} files={text.about.depthFiles} />
            <ListSection title={text.about.limitationsSection}>
                <ListRow symbol="videocam-outline" title={text.common.poseOnlyLimitation} />
                <ListRow symbol="cube-outline" title={text.common.depthLimitation} />
                <ListRow symbol="location-outline" title={text.common.gpsLimitation} />
                <ListRow symbol="construct-outline" title={text.about.noModelLimitation} />
            </ListSection>
        </ScreenScrollView>
    );
}

const styles = StyleSheet.create({
    identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
    identityLabels: { flex: 1 },
    link: { textDecorationLine: 'underline' },
});
