import type { ComponentType } from 'react';

import type { HtmlDocument } from '@/utils/documents/document';

export interface TokenStorage {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface CrashReporter {
  recordError(error: Error): void;
}

export interface DateTimePickerProps {
  label: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` in date mode, `HH:mm` in time mode. */
  initialValue: string;
  minimumDate?: string;
  maximumDate?: string;
  /** Opens on the year list, where the platform has one. */
  startsOnYear?: boolean;
  onSelect: (value: string) => void;
  onClose: () => void;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Adds the file to a multipart request body. */
  appendTo(body: FormData, fieldName: string): void;
}

export interface FilePicker {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  content: string;
}

export interface FileDownload extends Omit<SharedFile, 'content'> {
  url: string;
  headers: Record<string, string>;
  /** The file's first bytes, which tell it from a carrier's top-up page. */
  signature: number[];
  signal: AbortSignal;
  onProgress: (byteCount: number) => void;
}

export interface DocumentSharing {
  /** Also resolves when the user cancels. */
  printDocument(document: HtmlDocument): Promise<void>;
  sharePdf(document: HtmlDocument): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  /** Streams the response to a file and shares it. A failed transfer throws a DownloadError. */
  shareDownload(download: FileDownload): Promise<void>;
  shareText(message: string): Promise<void>;
  /** Deletes the app's copies of the files that were printed, shared or picked. */
  deleteCachedFiles(): Promise<void>;
}

/** `denied` means that only the system settings can grant the permission. */
export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface TappedPush {
  title: string | null;
  /** The ids that the server sent. It is empty if the gateway did not forward them. */
  data: Record<string, unknown>;
}

export interface PushService {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  getToken(): Promise<string>;
  /** Invalidates the device's token, without the Nipo server. */
  unregister(): Promise<void>;
  /** Also reports the tap that launched the app. Returns a function that unsubscribes. */
  subscribeToTaps(onTap: (push: TappedPush) => void): () => void;
}

/** A task that the system repeats while it has a network, even when the app is closed. */
export interface BackgroundTask {
  schedule(): Promise<void>;
  cancel(): Promise<void>;
}

/** What only a phone can do. An entry point provides the implementations. */
export interface DeviceServices {
  tokenStorage: TokenStorage;
  crashReporter: CrashReporter;
  filePicker: FilePicker;
  sharing: DocumentSharing;
  push: PushService;
  backgroundTask: BackgroundTask;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
