import type { HostInstance } from 'react-native';
import type { Store } from 'tinybase';

export interface Haptics {
  playSelection(): void;
  playSuccess(): void;
  playWarning(): void;
}

export interface BackButton {
  /** The newest listener runs first and consumes the press. Returns the function that removes it. */
  addListener(listener: () => void): () => void;
}

export interface ScreenReader {
  /** Moves the focus of VoiceOver or TalkBack to `view`, which must be `accessible` and on screen. */
  moveFocus(view: HostInstance): void;
}

/** The database tables of one TinyBase store. The store's table id equals `tableName`. */
export interface StoreLayout {
  tableName: string;
  /** Omitted for a store that has no values. */
  valuesTableName?: string;
  /**
   * Limits `save` to these rows: it writes those that are in the store, deletes the rest of them, and touches no
   * other row. Omitted, `save` replaces the whole table.
   */
  rowIds?: readonly string[];
  /** Limits `save` to these values in the same way. Omitted, `save` writes no value. */
  valueIds?: readonly string[];
}

/** Both methods reject on failure, and `save` is atomic. */
export interface StorePersister {
  load(): Promise<unknown>;
  save(): Promise<unknown>;
}

export interface Persistence {
  createPersister(store: Store, layout: StoreLayout): StorePersister;
}

export interface Printer {
  /** `CSS`: the HTML sets its margins with `@page`. `PRINTER`: the printer applies `marginPt` and the HTML sets none. */
  readonly marginSource: 'CSS' | 'PRINTER';
  /** Resolves to the URI of an A4 PDF with a generated name. Has no timeout. */
  printToFile(html: string, marginPt: number): Promise<string>;
}

export type SharedFileType = 'PDF' | 'JSON';

export interface Sharing {
  /** Resolves alike when shared and when cancelled. Rejects while another call is pending. */
  shareFile(uri: string, options: { fileType: SharedFileType; dialogTitle: string }): Promise<void>;
}

export interface MailDraft {
  subject: string;
  attachmentUri: string;
}

/** `CLOSED` does not mean sent: Android reports every outcome as sent. */
export type MailResult = 'CLOSED' | 'CANCELLED';

export interface Mail {
  isAvailable(): Promise<boolean>;
  composeDraft(draft: MailDraft): Promise<MailResult>;
}

/** A subdirectory of the app's cache directory. */
export type ExportDirectory = 'reports' | 'backups';

export interface ExportedFile {
  uri: string;
  modifiedAtMs: number;
}

export interface PickedFile {
  /** A copy in the cache directory, which the caller deletes. */
  uri: string;
  name: string;
  sizeBytes: number;
}

/** `writeText` and `moveFile` replace a file of the same name and resolve to the new URI. */
export interface Files {
  writeText(directory: ExportDirectory, fileName: string, text: string): Promise<string>;
  moveFile(sourceUri: string, directory: ExportDirectory, fileName: string): Promise<string>;
  listFiles(directory: ExportDirectory): Promise<ExportedFile[]>;
  deleteFile(uri: string): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  readText(uri: string): Promise<string>;
}

export interface Clock {
  getCurrentDate(): Date;
}

export interface IdGenerator {
  createUuid(): string;
}

export interface SplashScreen {
  hide(): void;
}

/** Every device capability that the app uses. An entry point passes one implementation to `App`. */
export interface Services {
  persistence: Persistence;
  printer: Printer;
  sharing: Sharing;
  mail: Mail;
  files: Files;
  haptics: Haptics;
  backButton: BackButton;
  screenReader: ScreenReader;
  clock: Clock;
  idGenerator: IdGenerator;
  splashScreen: SplashScreen;
  appVersion: string;
}
