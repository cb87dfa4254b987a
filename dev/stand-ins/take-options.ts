import type { TakeOptions } from '@capture-engine';

export const NO_SENSORS: TakeOptions = { mic: false, motion: false, gps: false };
export const ALL_SENSORS: TakeOptions = { mic: true, motion: true, gps: true };
