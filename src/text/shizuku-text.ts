import type { ShizukuState } from '@/ports/permissions';

type ShizukuStateText = { label: string; nextStep: string; actionLabel: string | null };

export const SHIZUKU_EXPLANATION =
  'Android no longer lets apps switch Wi-Fi, Bluetooth, mobile data and other radios. Shizuku is a free app that lends Attune that right, with no root. Without it, you get a notification and switch the radio with one tap.';

export const SHIZUKU_STATE_TEXTS: Record<ShizukuState, ShizukuStateText> = {
  notInstalled: {
    label: 'Not installed',
    nextStep: 'Install Shizuku, then come back here.',
    actionLabel: 'Get Shizuku',
  },
  notRunning: {
    label: 'Not running',
    nextStep: 'Open Shizuku and follow its steps to start it. It stops when the phone restarts.',
    actionLabel: 'Open Shizuku',
  },
  denied: {
    label: 'Not allowed',
    nextStep: 'Shizuku is running. Allow Attune to use it.',
    actionLabel: 'Allow Attune',
  },
  ready: { label: 'Ready', nextStep: 'Radios switch without a tap.', actionLabel: null },
};
