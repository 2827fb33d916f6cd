import type { Transceive } from '@identity-check/common/chip';

export interface ChipRequest {
  /** The machine-readable strip of the document that is about to be read. */
  mrz: string;
  /** Shown in the system's own sheet, where there is one. */
  prompt: string;
  /** iOS sees PACE-only cards only with this on, and misses some others while it is. */
  pacePolling: boolean;
}

/** The device's NFC radio. */
export interface ChipRadio {
  isSupported(): Promise<boolean>;
  /** False where the user has turned NFC off. */
  isEnabled(): Promise<boolean>;
  openSettings(): Promise<void>;
  /** Waits for a chip. Resolves to null if the user closes the system's sheet. */
  connect(request: ChipRequest): Promise<Transceive | null>;
  /** Updates the system's sheet, which covers the app's own progress bar. */
  showProgress(message: string): void;
  /** Ends the wait or the connection. Safe to call when there is neither. */
  disconnect(): Promise<void>;
}
