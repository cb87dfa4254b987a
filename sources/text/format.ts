import { computePercent } from '@/utils/computePercent';

// Numbers and dates follow the device's locale.

export function formatCount(count: number): string {
    return count.toLocaleString();
}

export function formatPercent(part: number, total: number): string {
    return (computePercent(part, total) / 100).toLocaleString(undefined, { style: 'percent' });
}

/** Uses decimal units, like the system file browser. */
export function formatBytes(byteCount: number): string {
    const kilobytes = Math.ceil(byteCount / 1e3);
    const megabytes = Math.round(byteCount / 1e6);
    if (kilobytes < 1000) {
        return `${formatCount(kilobytes)}\u00A0kB`;
    }
    if (megabytes < 1000) {
        return `${formatCount(megabytes)}\u00A0MB`;
    }
    return `${(byteCount / 1e9).toLocaleString(undefined, { maximumFractionDigits: 1 })}\u00A0GB`;
}

function padNumber(value: number): string {
    return String(value).padStart(2, '0');
}

/** Returns `0:38`, `12:05` or `1:02:03`. */
export function formatDuration(durationS: number): string {
    const seconds = Math.floor(durationS) % 60;
    const minutes = Math.floor(durationS / 60) % 60;
    const hours = Math.floor(durationS / 3600);
    return hours > 0 ? `${hours}:${padNumber(minutes)}:${padNumber(seconds)}` : `${minutes}:${padNumber(seconds)}`;
}

/** Like `formatDuration`, with a constant width for the first hour. */
export function formatTimer(durationS: number): string {
    return formatDuration(durationS).padStart(5, '0');
}

export function formatTime(isoTime: string): string {
    return new Date(isoTime).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}

/** Returns "Today", "Yesterday" or the date, with its year only if that differs from the year of `now`. */
export function formatDay(isoTime: string, now: Date = new Date()): string {
    const date = new Date(isoTime);
    const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
    if (date.toDateString() === now.toDateString()) {
        return 'Today';
    }
    if (date.toDateString() === yesterday.toDateString()) {
        return 'Yesterday';
    }
    const isThisYear = date.getFullYear() === now.getFullYear();
    const options: Intl.DateTimeFormatOptions = isThisYear ? { weekday: 'long' } : { year: 'numeric' };
    return date.toLocaleDateString(undefined, { month: 'long', day: 'numeric', ...options });
}
