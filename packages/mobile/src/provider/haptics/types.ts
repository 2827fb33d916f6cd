export type Haptics = (kind: 'tap' | 'success' | 'error') => void;
