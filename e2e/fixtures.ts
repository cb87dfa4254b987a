import { readZippedPackage } from '@dev/stand-ins/recorded-package';
import { test as base, expect, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

/** The steps of a user, on the dev entry. */
class AppPage {
    constructor(private readonly page: Page) {}

    async openScenario(scenarioName: string) {
        await this.page.goto(`/?scenario=${scenarioName}`);
    }

    async openFreshInstall() {
        await this.page.goto('/');
        await this.pressButton('Continue');
    }

    /** A reload aborts pending IndexedDB writes. A read waits for them. */
    async reloadPage() {
        await this.page.evaluate(async () => {
            const waitForResult = <Result>(request: IDBRequest<Result>) =>
                new Promise<Result>((resolve) => (request.onsuccess = () => resolve(request.result)));
            const database = await waitForResult(indexedDB.open('keyval-store'));
            await waitForResult(database.transaction('keyval').objectStore('keyval').count());
        });
        await this.page.reload();
    }

    getButton(name: string) {
        return this.page.getByRole('button', { name, exact: true });
    }

    pressButton(name: string) {
        return this.getButton(name).click();
    }

    goBack() {
        return this.page.getByLabel(/back$/).filter({ visible: true }).click();
    }

    async enableSensor(name: string) {
        await this.pressButton('Capture Settings');
        await this.page.getByRole('switch', { name }).click();
        await this.goBack();
    }

    async recordTake(durationS: number) {
        await this.pressButton('Record');
        const getElapsedS = async () => Number((await this.page.getByRole('timer').innerText()).slice(-2));
        await expect.poll(getElapsedS, { intervals: [50] }).toBeGreaterThanOrEqual(durationS);
        await this.pressButton('Stop');
    }

    /** Exports and shares the open take, and reads the downloaded ZIP. */
    async downloadPackage() {
        await this.pressButton('Export ZIP');
        const [download] = await Promise.all([this.page.waitForEvent('download'), this.pressButton('Share')]);
        return { fileName: download.suggestedFilename(), ...readZippedPackage(await readFile(await download.path())) };
    }
}

/** Every test also fails on a console error or on a request beyond the dev server. */
export const test = base.extend<{ app: AppPage }>({
    app: async ({ page, baseURL }, runTest) => {
        const errors: string[] = [];
        const requestUrls: string[] = [];
        page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
        page.on('pageerror', (error) => errors.push(error.message));
        page.on('request', (request) => requestUrls.push(request.url()));
        page.on('websocket', (socket) => requestUrls.push(socket.url()));

        await runTest(new AppPage(page));

        const localHosts = ['', new URL(baseURL!).host];
        expect(errors).toEqual([]);
        expect(requestUrls.filter((url) => !localHosts.includes(new URL(url).host))).toEqual([]);
    },
});
