export interface Haptics {
  playHaptic(kind: 'dragStart' | 'activation'): void;
}
