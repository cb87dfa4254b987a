/** In code points. */
export const MAX_TITLE_LENGTH = 60;

const DEFAULT_TITLE_PATTERN = /^Take (\d{1,9})$/;

export function truncateTitle(title: string): string {
    return [...title].slice(0, MAX_TITLE_LENGTH).join('');
}

/** Returns "Take N", with N above that of every existing default title. */
export function createDefaultTitle(existingTitles: string[]): string {
    const numbers = existingTitles.map((title) => Number(DEFAULT_TITLE_PATTERN.exec(title)?.[1] ?? 0));
    return `Take ${Math.max(0, ...numbers) + 1}`;
}
