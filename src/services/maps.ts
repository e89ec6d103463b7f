/** The server's limit on the long side of a map image. */
export const MAX_MAP_SIDE_PX = 2000;

export interface MapFile {
  name: string;
  /** Valid for this launch only; persist the name instead. */
  uri: string;
}

export interface MapDownloadRequest {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  signal: AbortSignal;
}

/** Image files that the app owns, unlike an image cache, which the system can evict. */
export interface MapFileStorage {
  /** Lists complete files only. */
  listFiles(): Promise<MapFile[]>;
  /**
   * Rejects, and leaves no file, on abort, on a transfer error and on any
   * response other than 200 with an image content type.
   */
  downloadFile(request: MapDownloadRequest): Promise<MapFile>;
  deleteFile(fileName: string): Promise<void>;
  /** Also clears the image view's caches. */
  deleteAllFiles(): Promise<void>;
}

/** Draws a local image file, centered and scaled to fit width × height points. */
export interface MapImageViewProps {
  uri: string;
  width: number;
  height: number;
  /** Reports the file's size in pixels. */
  onLoad(imageSize: {width: number; height: number}): void;
  /** The file is missing or cannot be decoded. */
  onError(): void;
}
