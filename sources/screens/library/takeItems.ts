import type { Take } from '@/takes/take';

export interface TakeItem {
    take: Take;
    /** The rows of one day form one card, and these round its ends. */
    isFirstOfDay: boolean;
    isLastOfDay: boolean;
}

/** Marks where the local days begin and end in `takes`, which is in order of time. */
export function createTakeItems(takes: Take[]): TakeItem[] {
    const days = takes.map((take) => new Date(take.createdAt).toDateString());
    return takes.map((take, index) => ({
        take,
        isFirstOfDay: days[index] !== days[index - 1],
        isLastOfDay: days[index] !== days[index + 1],
    }));
}
