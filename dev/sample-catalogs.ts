import type { PickedContact } from '@/ports/pickers';

import type { PhoneState } from './fakes/phone-state';

export const SAMPLE_CATALOGS = {
  apps: [
    { id: 'com.android.calendar', name: 'Calendar' },
    { id: 'com.android.camera', name: 'Camera' },
    { id: 'com.android.deskclock', name: 'Clock' },
    { id: 'com.android.email', name: 'Mail' },
    { id: 'com.android.maps', name: 'Maps' },
    { id: 'com.android.messaging', name: 'Messages' },
    { id: 'com.android.music', name: 'Music' },
    { id: 'com.android.gallery', name: 'Photos' },
    { id: 'com.android.podcasts', name: 'Podcasts' },
    { id: 'com.android.reader', name: 'Reader' },
  ],
  bluetoothDevices: [
    { id: '00:1A:7D:DA:71:01', name: 'Car stereo' },
    { id: '00:1A:7D:DA:71:02', name: 'Headphones' },
    { id: '00:1A:7D:DA:71:03', name: 'Kitchen speaker' },
  ],
  calendars: [
    { id: '1', name: 'Work' },
    { id: '2', name: 'Personal' },
  ],
  sounds: [
    { id: 'content://media/internal/audio/media/1', name: 'Chime' },
    { id: 'content://media/internal/audio/media/2', name: 'Marimba' },
    { id: 'content://media/internal/audio/media/3', name: 'Ripple' },
    { id: 'content://media/internal/audio/media/4', name: 'Sunrise' },
  ],
  images: [
    { id: 'file:///wallpapers/coast.jpg', name: 'Coast' },
    { id: 'file:///wallpapers/forest.jpg', name: 'Forest' },
  ],
} satisfies PhoneState['catalogs'];

/** The numbers are from the range that Ofcom reserves for fiction. */
export const SAMPLE_CONTACTS: PickedContact[] = [
  { name: 'Dentist', phoneNumber: '+44 7700 900101' },
  { name: 'Reception', phoneNumber: '+44 7700 900102' },
  { name: 'School', phoneNumber: '+44 7700 900103' },
];

export const SAMPLE_NFC_TAGS = [
  { id: '04A2246B5C3180', name: 'Desk tag' },
  { id: '04D91F7A2B4E81', name: 'Bedside tag' },
];

export const SAMPLE_SSIDS = ['Office', 'Home', 'Cafe'];

export const SAMPLE_CELL_IDS = ['4G-4021-118734', '5G-4107-203511'];

export const SAMPLE_PLACES = [
  { label: 'City centre', lat: 52.52, lon: 13.405 },
  { label: 'Airport', lat: 52.3667, lon: 13.5033 },
];
