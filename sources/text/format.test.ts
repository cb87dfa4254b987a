import { formatBytes, formatDay, formatDuration, formatPercent, formatTimer } from './format';

test.each([
    [38.9, '0:38'],
    [725, '12:05'],
    [3723, '1:02:03'],
])('formatDuration(%d) is %s', (durationS, expected) => {
    expect(formatDuration(durationS)).toBe(expected);
});

test('formatTimer pads the minutes', () => {
    expect(formatTimer(17)).toBe('00:17');
});

test.each([
    [1, /^1\skB$/],
    [412_000, /^412\skB$/],
    [214_000_000, /^214\sMB$/],
    [999_900_000, /^1\sGB$/],
    [1_140_000_000, /^1[.,]1\sGB$/],
])('formatBytes(%d) matches %s', (byteCount, expected) => {
    expect(formatBytes(byteCount)).toMatch(expected);
});

test('formatPercent does not round up to 100%', () => {
    expect(formatPercent(999, 1000)).toMatch(/^99\s?%$/);
});

describe('formatDay', () => {
    const now = new Date(2027, 0, 1, 0, 5);

    test('uses calendar days, not 24 hours', () => {
        expect(formatDay(new Date(2026, 11, 31, 23, 55).toISOString(), now)).toBe('Yesterday');
    });

    test('names the year of a day in another year', () => {
        expect(formatDay(new Date(2026, 11, 30).toISOString(), now)).toContain('2026');
    });
});
