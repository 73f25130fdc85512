import type { HostInstance } from 'react-native';

export interface KeyValueStorage {
  /** Resolves to `null` for a key that was never written, and rejects when a read fails. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes every entry in one transaction, or none. */
  setMany(entries: Record<string, string>): Promise<void>;
}

export interface Haptics {
  /** Plays the feedback for one snap step of a drag. */
  triggerStep(): void;
}

export interface PixelSize {
  width: number;
  height: number;
}

export interface ImageCapture {
  /** Resolves to a base64 PNG of `size`. `view` must be laid out at `size` divided by the pixel ratio. */
  capturePng(view: HostInstance, size: PixelSize): Promise<string>;
}

export interface OutputFile {
  name: string;
  mimeType: string;
  content: string;
  encoding: 'base64' | 'utf8';
}

export interface PhotoLibrary {
  saveImage(file: OutputFile): Promise<'saved' | 'denied'>;
}

export interface FileSharing {
  shareFile(file: OutputFile): Promise<'shared' | 'dismissed'>;
  /** Deletes every export, backup and picked file from the app's cache. */
  deleteCachedFiles(): Promise<void>;
}

export interface PickedFile {
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FilePicker {
  /** Accepts any file type. Resolves to `null` when the picker is canceled. */
  pickFile(): Promise<PickedFile | null>;
}

export interface DeviceLocale {
  /** ISO 639 codes in order of preference, such as `['ko', 'en']`. */
  getLanguageCodes(): string[];
  /** ISO 3166-1 alpha-2 code, such as `KR`. */
  getRegionCode(): string;
  /** Current IANA time zone, such as `Asia/Seoul`. */
  getTimeZone(): string;
  uses24HourClock(): boolean;
}

export interface SplashScreen {
  hide(): Promise<void>;
}
