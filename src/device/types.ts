import type { ComponentType } from 'react';

import type { Coordinates } from '@domain';

export type Unsubscribe = () => void;

/** iOS `inactive` is not reported: the Face ID prompt causes it. */
export type AppVisibility = 'background' | 'foreground';

export type PermissionName = 'camera' | 'location';

/** `requestable`: a request shows the system dialog. `denied`: only the settings can grant it. */
export type PermissionState = 'denied' | 'granted' | 'requestable';

export type VibrationPattern = 'alarm' | 'error' | 'impact' | 'success' | 'warning';

/** `failed` includes a photo that was not resized or exceeds MAX_PHOTO_BYTES. */
export type PhotoCapture =
  | { jpegBase64: string; outcome: 'captured' }
  | { outcome: 'cancelled' | 'failed' | 'permission_denied' };

export interface ScannerViewProps {
  isActive: boolean;
  isTorchOn: boolean;
  /** Called for every frame that contains a QR code. */
  onCodeScanned: (text: string) => void;
  /** Called when the phone has no usable camera or the camera session fails. */
  onError: () => void;
  onTorchAvailabilityChange: (hasTorch: boolean) => void;
}

/** Dates are calendar dates in the format `yyyy-MM-dd`. */
export interface DatePickerProps {
  /** The accessibility label. */
  label: string;
  maxDate?: string;
  minDate?: string;
  onChange: (date: string) => void;
  value: string;
}

/** Reads resolve to null for a missing key and reject for every other failure. */
export interface TextStore {
  getItem(key: string): Promise<string | null>;
  removeItem(key: string): Promise<void>;
  setItem(key: string, value: string): Promise<void>;
}

/** Every capability of the phone that the app uses. An entry point passes one to `App`. */
export interface Device {
  appState: {
    getVisibility(): AppVisibility;
    subscribe(listener: (visibility: AppVisibility) => void): Unsubscribe;
  };
  appVersion: string;
  biometrics: {
    /** Falls back to the phone's passcode. `failed` includes a lockout. Never rejects. */
    authenticateUser(labels: {
      cancelLabel: string;
      /** The label of the passcode button on iOS. */
      fallbackLabel?: string;
      promptMessage: string;
    }): Promise<'cancelled' | 'failed' | 'success'>;
    /** Never rejects. */
    isAvailable(): Promise<boolean>;
  };
  camera: {
    /** Fills its parent. */
    ScannerView: ComponentType<ScannerViewProps>;
    /** Requests the camera permission, and leaves no temporary file. Never rejects. */
    takePhoto(): Promise<PhotoCapture>;
  };
  clock: {
    /** Unaffected by changes to the phone's clock; restarts with the process. */
    getMonotonicMs(): number;
    getWallClockMs(): number;
  };
  /** AES-256-GCM. A key is base64; a ciphertext is the base64 of IV (12), data, tag (16). */
  crypto: {
    createKey(): Promise<string>;
    /** Rejects when `ciphertext` was altered or `key` is wrong. */
    decrypt(key: string, ciphertext: string): Promise<string>;
    encrypt(key: string, plaintext: string): Promise<string>;
    /** Lowercase hexadecimal. */
    hashSha256(text: string): Promise<string>;
  };
  DatePicker: ComponentType<DatePickerProps>;
  /** Private files, for values too large for `storage`. A key is a file name. */
  files: TextStore & { getAllKeys(): Promise<string[]> };
  haptics: { playVibration(pattern: VibrationPattern): void };
  keychain: TextStore;
  links: {
    /** Rejects when the phone cannot place calls. */
    callPhone(phoneNumber: string): Promise<void>;
    openSettings(): Promise<void>;
  };
  locale: { getLanguageCodes(): string[] };
  location: {
    /** Shows no dialog. Resolves to null without permission or a fix. Never rejects. */
    getCoordinates(options: { timeoutMs: number }): Promise<Coordinates | null>;
  };
  network: {
    /** Reports the current state and every change. An unknown state is reported as connected. */
    subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
  };
  permissions: {
    /** Never rejects. */
    getState(name: PermissionName): Promise<PermissionState>;
    /** Never rejects. Concurrent requests are shown one after the other. */
    requestPermission(name: PermissionName): Promise<PermissionState>;
  };
  /** Separate calls are not ordered; one `setMany` is atomic. */
  storage: {
    getAllKeys(): Promise<string[]>;
    getMany(keys: string[]): Promise<Record<string, string | null>>;
    removeMany(keys: string[]): Promise<void>;
    setMany(entries: Record<string, string>): Promise<void>;
  };
}
