import type { CaptureEngine, Platform } from '@capture-engine';
import type { ComponentType } from 'react';
import type { LayoutRectangle, ViewProps } from 'react-native';

/** The part of async-storage that the app uses. */
export interface KeyValueStorage {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
    getAllKeys(): Promise<readonly string[]>;
    multiGet(keys: string[]): Promise<readonly [string, string | null][]>;
    multiSet(entries: [string, string][]): Promise<void>;
    multiRemove(keys: string[]): Promise<void>;
}

export type PermissionName = 'camera' | 'microphone' | 'location';
/** `requestable` means that the system can still show its prompt. `approximate` is a grant of coarse location only. */
export type PermissionStatus = 'granted' | 'approximate' | 'requestable' | 'denied';

export interface PermissionService {
    getStatus(name: PermissionName): Promise<PermissionStatus>;
    requestPermission(name: PermissionName): Promise<PermissionStatus>;
    openSystemSettings(): Promise<void>;
}

export interface ThumbnailService {
    /** Returns the URI of a still from the movie, from the cache after the first call. */
    loadThumbnail(takeId: string, moviePath: string): Promise<string>;
    deleteThumbnail(takeId: string): Promise<void>;
}

/** Everything that the app needs from the device. Paths are relative to the documents directory. */
export interface Services {
    platform: Platform;
    appVersion: string;
    engine: CaptureEngine;
    storage: KeyValueStorage;
    permissions: PermissionService;
    thumbnails: ThumbnailService;
    CapturePreview: ComponentType<ViewProps>;
    createId(): string;
    getFileUri(path: string): string;
    /** `anchor` is the window rectangle that the iPad's share popover points at. */
    shareZip(zipPath: string, anchor: LayoutRectangle): Promise<void>;
    openUrl(url: string): Promise<unknown>;
    playHaptic(event: 'start' | 'stop'): Promise<void>;
    /** Keeps the screen on until `task` settles. */
    keepAwakeDuring(task: Promise<void>): Promise<void>;
}
