const RUN_COUNT = Number(process.env.PROPERTY_RUNS ?? 100);

export const PROPERTY_TIMEOUT_MS = RUN_COUNT * 1000;

/** A fixed seed keeps CI reproducible. `PROPERTY_SEED` and `PROPERTY_RUNS` explore further. */
export function getPropertyParameters() {
    return { seed: Number(process.env.PROPERTY_SEED ?? 1), numRuns: RUN_COUNT };
}
