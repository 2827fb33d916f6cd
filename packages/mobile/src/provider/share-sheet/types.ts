export interface OutgoingFile {
  name: string;
  /** Its media type. */
  type: string;
  base64: string;
}

export interface ShareSheet {
  /** Resolves to whether the file left the app: false if the user closed the sheet. */
  shareFile(file: OutgoingFile): Promise<boolean>;
  /** `copied` where there is no sheet, and the link went to the clipboard. */
  shareLink(url: string): Promise<'offered' | 'copied'>;
  /** Removes the last shared file, which is kept while another app may still be reading it. */
  clear(): Promise<void>;
}
