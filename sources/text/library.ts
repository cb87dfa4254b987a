import { formatCount } from './format';

export const library = {
    title: 'Library',
    takeCount: (count: number): string => (count === 1 ? '1 take' : `${formatCount(count)} takes`),
    loading: 'Looking for takes…',
    emptyTitle: 'No takes yet',
    emptyMessage: 'Walk slowly around something still. Your takes appear here and in Files.',
    backToCapture: 'Back to Capture',
    refreshFailedTitle: 'Couldn’t load your takes',
    refreshFailed: 'Frustum couldn’t read this device’s storage. Nothing was changed or deleted.',
    failed: 'Failed',
    notExported: 'Not exported',
    exporting: (percent: string): string => `Exporting ${percent}`,
    exported: 'Exported',
};
