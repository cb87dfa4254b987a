import { createFakeCaptureEngine } from './fake-capture-engine';

test.each([
    [499, false],
    [500, true],
])('with delayMs=500, after %d ms isSessionRunning=%s', async (elapsedMs, isSessionRunning) => {
    jest.useFakeTimers();
    const { engine, driver } = createFakeCaptureEngine({ delayMs: 500 });
    await engine.loadCapabilities();
    void engine.startSession({ preferredLens: 'wide', isDepthEnabled: true });
    await jest.advanceTimersByTimeAsync(elapsedMs);
    expect(driver.sessionOptions !== null).toBe(isSessionRunning);
});
