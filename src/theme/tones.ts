import type {ColorName} from './palette';

export type Tone =
  'neutral' | 'primary' | 'hotel' | 'success' | 'warning' | 'danger';

export interface ToneStyle {
  backgroundClass: string;
  textClass: string;
  iconColor: ColorName;
}

export const TONE_STYLES: Record<Tone, ToneStyle> = {
  neutral: {
    backgroundClass: 'bg-surface',
    textClass: 'text-foreground',
    iconColor: 'foreground',
  },
  primary: {
    backgroundClass: 'bg-primary-subtle',
    textClass: 'text-primary-text',
    iconColor: 'primaryText',
  },
  hotel: {
    backgroundClass: 'bg-hotel-subtle',
    textClass: 'text-hotel-text',
    iconColor: 'hotelText',
  },
  success: {
    backgroundClass: 'bg-success-subtle',
    textClass: 'text-success-text',
    iconColor: 'successText',
  },
  warning: {
    backgroundClass: 'bg-warning-subtle',
    textClass: 'text-warning-text',
    iconColor: 'warningText',
  },
  danger: {
    backgroundClass: 'bg-danger-subtle',
    textClass: 'text-danger-text',
    iconColor: 'dangerText',
  },
};
