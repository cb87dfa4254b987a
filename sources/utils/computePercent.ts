/** Rounds down, so that 100 means all. Returns 0 if `total` is 0. */
export function computePercent(part: number, total: number): number {
    return total === 0 ? 0 : Math.floor((part * 100) / total);
}
