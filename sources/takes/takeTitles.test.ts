import { createDefaultTitle, truncateTitle } from './takeTitles';

test.each([
    [[], 'Take 1'],
    [['Take 1', 'Take 7', 'Take 2'], 'Take 8'],
    [['Patio chair', 'Take 3 again'], 'Take 1'],
])('the default title after %j is %s', (existingTitles, expected) => {
    expect(createDefaultTitle(existingTitles)).toBe(expected);
});

test('truncateTitle keeps 60 whole characters', () => {
    expect(truncateTitle('🪑'.repeat(61))).toBe('🪑'.repeat(60));
});
