import { DEPTH_DIRECTORIES, ROOT_FILES, type Platform } from '@capture-engine';
import { createFakeDevice } from '@dev/stand-ins/fake-device';
import { screen } from '@testing-library/react-native';

import { launchApp, pressButton, pressControl } from '@/testing/testApp';

async function openAbout(platform: Platform = 'ios') {
    const device = createFakeDevice({ platform });
    Object.assign(device.services, { appVersion: '3.1.4', openUrl: jest.fn() });
    await launchApp(device);
    await pressButton('Capture Settings');
    await pressButton(/^About and privacy/);
    return device.services;
}

test('describes every entry of a package', async () => {
    await openAbout();
    const names = [...ROOT_FILES, ...DEPTH_DIRECTORIES.map((name) => `${name}/`)];
    expect(names.filter((name) => screen.queryByText(name) === null)).toEqual([]);
});

test("shows the app's version", async () => {
    await openAbout();
    expect(screen.getByText('Version 3.1.4')).toBeVisible();
});

test('warns that takes are not backed up', async () => {
    await openAbout();
    expect(screen.getByText('Takes are not backed up')).toBeVisible();
});

test("links to Google's privacy policy on Android", async () => {
    const { openUrl } = await openAbout('android');
    await pressControl('link', 'Google Privacy Policy');
    expect(openUrl).toHaveBeenCalledWith('https://policies.google.com/privacy');
});

test('has no ARCore disclosure on iOS', async () => {
    await openAbout('ios');
    expect(screen.queryByText(/ARCore/)).toBeNull();
});
