export interface Note {
  id: string;
  title: string;
  body: string;
}

export type NotificationPermission = 'granted' | 'denied' | 'undecided';

/** Local notifications: no push service is involved. */
export interface Notifications {
  permission(): Promise<NotificationPermission>;
  /** Has the system ask the user. */
  requestPermission(): Promise<void>;
  show(note: Note): Promise<void>;
  /** Replaces every timed note, and resolves to the ids that the system will show by itself. */
  schedule(notes: (Note & { at: number })[]): Promise<string[]>;
}
