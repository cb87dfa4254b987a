import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { MessagePanel } from '@/components/MessagePanel';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/services/ServicesContext';
import type { SessionBlocker } from '@/stores/sessionStore';
import { useSessionStore } from '@/stores/stores';
import { text } from '@/text';

import { WelcomePanel } from './WelcomePanel';

const PANELS: Record<Exclude<SessionBlocker, 'permissionRequired'>, { icon: IconName; actionLabel: string | null }> = {
    permissionDenied: { icon: 'videocam-off-outline', actionLabel: text.common.openSettings },
    unsupported: { icon: 'phone-portrait-outline', actionLabel: null },
    installRequired: { icon: 'download-outline', actionLabel: text.capture.install },
    checkFailed: { icon: 'cloud-offline-outline', actionLabel: text.common.tryAgain },
    failed: { icon: 'warning-outline', actionLabel: text.common.tryAgain },
};

/** Explains why the camera cannot run, and offers the way forward. */
export function BlockerPanel({ blocker }: { blocker: SessionBlocker }): ReactNode {
    const { permissions } = useServices();
    const resolveBlocker = useSessionStore((state) => state.resolveBlocker);
    const runAction = useAsyncAction(blocker === 'permissionDenied' ? permissions.openSystemSettings : resolveBlocker);
    if (blocker === 'permissionRequired') {
        return <WelcomePanel onContinue={runAction} />;
    }
    const { icon, actionLabel } = PANELS[blocker];
    return (
        <MessagePanel icon={icon} {...text.capture.blockers[blocker]}>
            {actionLabel !== null && <Button label={actionLabel} onPress={runAction} />}
        </MessagePanel>
    );
}
