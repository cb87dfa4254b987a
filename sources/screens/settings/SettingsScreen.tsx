import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { Notice } from '@/components/Notice';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Touchable } from '@/components/Touchable';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useServices } from '@/services/ServicesContext';
import { useSessionStore, useSettingsStore } from '@/stores/stores';
import { text } from '@/text';

import type { ScreenProps } from '../routes';
import { ToggleRow } from './ToggleRow';

function PermissionNotice({ message }: { message: string }): ReactNode {
    const { permissions } = useServices();
    useAnnouncement(message);
    return (
        <Notice
            message={message}
            action={{ label: text.common.openSettings, onPress: permissions.openSystemSettings }}
        />
    );
}

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
    const isDepthSupported = useSessionStore((state) => state.isDepthSupported);
    const { settings, permissionProblems, hasSaveFailed, updateSettings, setSensorEnabled } = useSettingsStore(
        (state) => state,
    );

    return (
        <ScreenScrollView>
            {hasSaveFailed && (
                <Card>
                    <Notice
                        message={text.settings.saveFailed}
                        action={{ label: text.common.tryAgain, onPress: () => updateSettings(settings) }}
                    />
                </Card>
            )}
            <ListSection title={text.settings.sensorsSection}>
                {isDepthSupported && (
                    <ToggleRow
                        symbol="cube-outline"
                        title={text.common.depth}
                        detail={text.settings.depthDetail}
                        isOn={settings.depthEnabled}
                        onChange={(depthEnabled) => updateSettings({ depthEnabled })}
                    />
                )}
                <ToggleRow
                    symbol="mic-outline"
                    title={text.settings.microphone}
                    detail={text.settings.microphoneDetail}
                    isOn={settings.micEnabled}
                    onChange={(isOn) => void setSensorEnabled('microphone', isOn)}
                />
                {permissionProblems.microphone && <PermissionNotice message={text.settings.microphoneRefused} />}
                <ToggleRow
                    symbol="compass-outline"
                    title={text.settings.motion}
                    detail={text.settings.motionDetail}
                    isOn={settings.motionEnabled}
                    onChange={(motionEnabled) => updateSettings({ motionEnabled })}
                />
            </ListSection>

            <ListSection title={text.settings.locationSection} footer={text.common.gpsLimitation}>
                <ToggleRow
                    symbol="location-outline"
                    title={text.common.gps}
                    detail={text.settings.gpsDetail}
                    isOn={settings.gpsEnabled}
                    onChange={(isOn) => void setSensorEnabled('location', isOn)}
                />
                {permissionProblems.location && (
                    <PermissionNotice message={text.settings.locationProblems[permissionProblems.location]} />
                )}
            </ListSection>

            <ListSection title={text.common.appName}>
                <Touchable onPress={() => navigation.navigate('About')}>
                    <ListRow
                        symbol="shield-checkmark-outline"
                        title={text.settings.about}
                        detail={text.settings.aboutDetail}
                        trailing={<Icon name="chevron-forward" color="glyph" />}
                    />
                </Touchable>
            </ListSection>
        </ScreenScrollView>
    );
}
