export type ColorScheme = 'light' | 'dark';

/** A status background. Its text has the tone of the same name, or `secondary` for `neutral`. */
export type Tint = 'neutral' | 'accent' | 'warning' | 'info' | 'danger';

/** The colour role of a text or an icon. */
export type Tone =
  'primary' | 'secondary' | Exclude<Tint, 'neutral'> | 'onAccent' | 'onHero' | 'onHeroSecondary';

export type Palette = {
  canvas: string;
  card: string;
  subtle: string;
  border: string;
  accent: string;
  /** Background of the active-profile card and of toasts. */
  hero: string;
  /** The part of the card's day bar in which no profile is active. */
  heroTrack: string;
  /** Backdrop of sheets, dialogs and the navigation panel. */
  overlay: string;
  /** Icon drawn on a profile colour. */
  glyph: string;
  switchTrackOff: string;
  switchThumbOff: string;
  text: Record<Tone, string>;
  tint: Record<Tint, string>;
};

const light: Palette = {
  canvas: '#F4F6F2',
  card: '#FFFFFF',
  subtle: '#EDF0EA',
  border: '#E2E6DE',
  accent: '#C4F25C',
  hero: '#171C21',
  heroTrack: '#3A434D',
  overlay: 'rgba(10, 14, 20, 0.55)',
  glyph: '#FFFFFF',
  switchTrackOff: '#8A949E',
  switchThumbOff: '#FFFFFF',
  text: {
    primary: '#171C21',
    secondary: '#5B6570',
    accent: '#4A6412',
    warning: '#8F4A00',
    info: '#1D4ED8',
    danger: '#B42318',
    onAccent: '#1B2606',
    onHero: '#FFFFFF',
    onHeroSecondary: '#BCC5CF',
  },
  tint: {
    neutral: '#EDF0EA',
    accent: '#EDF8D2',
    warning: '#FFF1D6',
    info: '#E4EDFF',
    danger: '#FDE7E4',
  },
};

const dark: Palette = {
  canvas: '#0E1524',
  card: '#1A2436',
  subtle: '#263249',
  border: '#2B374D',
  accent: '#C4F25C',
  hero: '#263249',
  heroTrack: '#475672',
  overlay: 'rgba(3, 6, 12, 0.65)',
  glyph: '#FFFFFF',
  switchTrackOff: '#475672',
  switchThumbOff: '#FFFFFF',
  text: {
    primary: '#F5F8FB',
    secondary: '#9DAABD',
    accent: '#C4F25C',
    warning: '#FCCB5B',
    info: '#9CC2FF',
    danger: '#FFA399',
    onAccent: '#1B2606',
    onHero: '#FFFFFF',
    onHeroSecondary: '#BCC5CF',
  },
  tint: {
    neutral: '#263249',
    accent: '#2C3B1B',
    warning: '#3D2E0E',
    info: '#1B3260',
    danger: '#4A1F22',
  },
};

export const palettes: Record<ColorScheme, Palette> = { light, dark };
