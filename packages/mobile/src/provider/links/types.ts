/** Links that open the app, such as a reception's code scanned with the phone's own camera. */
export interface IncomingLinks {
  /** Tells `listener` of the link that started the app, and of later ones. Returns the way to stop. */
  subscribe(listener: (link: string) => void): () => void;
  /** The last link has been acted on, and must not come back after a reload. */
  consume(): void;
}
