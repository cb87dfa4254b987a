import type { ZipProgress } from '@capture-engine';
import type { ReactNode } from 'react';

import { IconLabel, type IconLabelProps } from '@/components/IconLabel';
import { useTakesStore } from '@/stores/stores';
import type { Take, TakeState } from '@/takes/take';
import { text } from '@/text';
import { formatPercent } from '@/text/format';

const NO_PROGRESS: ZipProgress = { writtenBytes: 0, totalBytes: 0 };

function describeState(state: TakeState, progress = NO_PROGRESS): IconLabelProps {
    switch (state) {
        case 'recording':
        case 'finalizing':
            return { label: text.common.saving, icon: 'time', iconColor: 'accentText' };
        case 'failed':
            return { label: text.library.failed, icon: 'alert-circle', iconColor: 'dangerText' };
        case 'ready':
            return { label: text.library.notExported };
        case 'exporting': {
            const percent = formatPercent(progress.writtenBytes, progress.totalBytes);
            return { label: text.library.exporting(percent), icon: 'arrow-up-circle', iconColor: 'accentText' };
        }
        case 'exported':
            return { label: text.library.exported, icon: 'checkmark-circle', iconColor: 'success' };
    }
}

export function TakeStatus({ take }: { take: Take }): ReactNode {
    const progress = useTakesStore((state) => state.exportStatuses[take.id]?.progress);
    return <IconLabel {...describeState(take.state, progress)} />;
}
