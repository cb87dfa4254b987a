import { getForegroundPermissionsAsync, type LocationPermissionResponse } from 'expo-location';

import { devicePermissions } from './devicePermissions';

jest.mock('expo-camera', () => ({ Camera: {} }));
jest.mock('expo-linking', () => ({}));
jest.mock('expo-location', () => ({ getForegroundPermissionsAsync: jest.fn() }));

test.each([
    [{ granted: true, ios: { accuracy: 'full' } }, 'granted'],
    [{ granted: true, ios: { accuracy: 'reduced' } }, 'approximate'],
    [{ granted: true, android: { accuracy: 'coarse' } }, 'approximate'],
    [{ granted: false, canAskAgain: true }, 'requestable'],
    [{ granted: false, canAskAgain: false }, 'denied'],
])('the response %j is the status %s', async (response, expected) => {
    jest.mocked(getForegroundPermissionsAsync).mockResolvedValue(response as LocationPermissionResponse);
    expect(await devicePermissions.getStatus('location')).toBe(expected);
});
