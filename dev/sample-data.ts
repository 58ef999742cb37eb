import type { EventSeed, ProfileSeed, Seed } from './fakes/seed-data';

export const SAMPLE_PROFILES: ProfileSeed[] = [
  {
    id: 'work',
    name: 'Work',
    icon: 'briefcase',
    color: '#3B6FE0',
    settings: { ringerMode: 'vibrate', volumes: { media: 20 }, wifi: true },
  },
  {
    id: 'home',
    name: 'Home',
    icon: 'home',
    color: '#1F9464',
    settings: { volumes: { ring: 70 }, brightness: 'auto' },
  },
  {
    id: 'car',
    name: 'Car',
    icon: 'car',
    color: '#D9620F',
    settings: { bluetooth: true, launchAppId: 'com.android.maps' },
  },
  {
    id: 'night',
    name: 'Night',
    icon: 'moon',
    color: '#7457E0',
    settings: { ringerMode: 'dnd', brightness: 10 },
  },
  {
    id: 'meeting',
    name: 'Meeting',
    icon: 'people',
    color: '#D23F6E',
    sourceProfileId: 'work',
    settings: { ringerMode: 'silent' },
  },
  {
    id: 'saver',
    name: 'Saver',
    icon: 'battery-half',
    color: '#0E8A9C',
    settings: { autoSync: false, screenTimeoutSec: 15 },
  },
];

export const SAMPLE_EVENTS: EventSeed[] = [
  {
    id: 'meetings',
    name: 'Meetings',
    priority: 4,
    startProfileId: 'meeting',
    undoPrevious: true,
    triggers: [
      {
        type: 'calendar',
        params: {
          calendarIds: [],
          titleContains: '',
          includesAllDay: false,
          isBusyOnly: true,
          leadSec: 0,
        },
      },
    ],
  },
  {
    id: 'driving',
    name: 'Driving',
    priority: 3,
    startProfileId: 'car',
    undoPrevious: true,
    delaySec: 60,
    triggers: [{ type: 'accessory', params: { accessories: ['carDock'] } }],
  },
  {
    id: 'office-hours',
    name: 'Office hours',
    priority: 2,
    startProfileId: 'work',
    endProfileId: 'home',
    triggers: [
      { type: 'time', params: { days: [1, 2, 3, 4, 5], start: '09:00', end: '17:00' } },
      { type: 'wifi', params: { ssids: ['Office'], mode: 'connected' } },
    ],
  },
  {
    id: 'low-battery',
    name: 'Low battery',
    startProfileId: 'saver',
    undoPrevious: true,
    triggers: [{ type: 'battery', params: { minPct: 0, maxPct: 20, charging: 'any' } }],
  },
  {
    id: 'bedtime',
    name: 'Bedtime',
    startProfileId: 'night',
    endProfileId: 'home',
    state: 'stopped',
    triggers: [
      { type: 'time', params: { days: [0, 1, 2, 3, 4, 5, 6], start: '22:30', end: '07:00' } },
    ],
  },
];

export const SAMPLE_SEED: Seed = { profiles: SAMPLE_PROFILES, events: SAMPLE_EVENTS };
