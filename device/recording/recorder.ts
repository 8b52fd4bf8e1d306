/** How often a recorder reports its progress. */
export const PROGRESS_INTERVAL_MS = 100;

export interface RecordOptions {
  /** Stops the recording and keeps it. */
  signal: AbortSignal;
  /** `level` is from 0 to 100, or null for a recorder without a meter. */
  onProgress: (progress: { durationSec: number; level: number | null }) => void;
}

/** A finished recording in a temporary location. */
export interface CapturedFile {
  uri: string;
  extension: string;
  contentType: string;
  durationSec: number;
}

/** The caller holds the permissions and a claim on the audio session. */
export interface Recorder {
  /** Resolves when `signal` aborts, the maximum length is reached or the system interrupts. */
  record(options: RecordOptions): Promise<CapturedFile>;
}
