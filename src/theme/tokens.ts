import provider from '../../provider.json';

export const space = {xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24};
export const radius = {control: 12, card: 16, modal: 20, header: 24, pill: 999};
/** The smallest side of anything that can be tapped. */
export const TARGET = 44;
export const CONTENT_WIDTH = 720;

export const typeScale = {
  hero: {fontSize: 34, lineHeight: 40, fontWeight: '800'},
  title: {fontSize: 28, lineHeight: 34, fontWeight: '700'},
  figure: {fontSize: 22, lineHeight: 28, fontWeight: '700'},
  heading: {fontSize: 18, lineHeight: 24, fontWeight: '700'},
  strong: {fontSize: 16, lineHeight: 22, fontWeight: '600'},
  body: {fontSize: 16, lineHeight: 22, fontWeight: '400'},
  small: {fontSize: 14, lineHeight: 20, fontWeight: '400'},
  caption: {fontSize: 12, lineHeight: 18, fontWeight: '700'},
  label: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
} as const;

/** Titles and hero figures are large already, so they follow the text size setting only this far. */
export const DISPLAY_TEXT_LIMIT = 1.4;

export type Tone = 'good' | 'warning' | 'bad' | 'info';

/** A badge's tint and its deep text, the same in both themes. */
export const badgeColors = {
  good: {fill: '#D1FAE5', text: '#065F46'},
  warning: {fill: '#FEF3C7', text: '#92400E'},
  bad: {fill: '#FEE2E2', text: '#991B1B'},
  info: {fill: '#DBEAFE', text: '#1E40AF'},
  plain: {fill: '#FFFFFF', text: provider.colors.brand},
};

/** Fills for icon squares and buttons. White text passes AA on each. */
export const fills = {
  brand: provider.colors.brand,
  general: provider.colors.button,
  confirm: '#047857',
  destroy: '#DC2626',
  amber: '#B45309',
  violet: '#6D28D9',
  sky: '#0369A1',
  slate: '#64748B',
};
export type Fill = keyof typeof fills;

export const welcome = {
  gradient: provider.colors.welcome,
  glass: 'rgba(15, 23, 42, 0.18)',
  glassBorder: 'rgba(255, 255, 255, 0.7)',
  buttonText: '#4C1D95',
};

const light = {
  dark: false,
  background: '#F8FAFC',
  surface: '#FFFFFF',
  inset: '#F1F5F9',
  border: '#E2E8F0',
  inputBorder: '#64748B',
  track: 'rgba(100, 116, 139, 0.25)',
  heading: '#0F172A',
  body: '#334155',
  muted: '#475569',
  bar: provider.colors.brand,
  onFill: '#FFFFFF',
  onFillMuted: '#DBEAFE',
  link: provider.colors.brand,
  selected: '#EFF6FF',
  good: '#047857',
  warning: '#B45309',
  bad: '#DC2626',
  scrim: 'rgba(2, 6, 23, 0.6)',
  shadow: '0 3px 12px rgba(15, 23, 42, 0.08)',
  bars: {general: fills.general, amber: fills.amber, destroy: fills.destroy, violet: fills.violet},
  callouts: {
    good: {fill: '#D1FAE5', border: '#10B981', text: '#065F46'},
    warning: {fill: '#FEF3C7', border: '#F59E0B', text: '#78350F'},
    bad: {fill: '#FEE2E2', border: '#F87171', text: '#991B1B'},
    info: {fill: '#EFF6FF', border: '#93C5FD', text: '#1E3A8A'},
  },
  gradients: {
    billing: ['#FDE68A', '#FB923C'],
    usage: ['#DBEAFE', '#93C5FD'],
    outages: ['#FFFBEB', '#FFE0B2'],
    appointments: ['#F3E8FF', '#DDD6FE'],
    support: ['#E0F2FE', '#BAE6FD'],
    contact: ['#ECFDF5', '#D1FAE5'],
  },
};

export type Palette = typeof light;
export type GradientName = keyof Palette['gradients'];

const dark: Palette = {
  dark: true,
  background: '#0F172A',
  surface: '#1E293B',
  inset: '#334155',
  border: '#334155',
  inputBorder: '#94A3B8',
  track: 'rgba(148, 163, 184, 0.3)',
  heading: '#F1F5F9',
  body: '#CBD5E1',
  muted: '#A8B5C8',
  bar: '#1E293B',
  onFill: '#FFFFFF',
  onFillMuted: '#CBD5E1',
  link: provider.colors.brandOnDark,
  selected: '#172554',
  good: '#34D399',
  warning: '#FBBF24',
  bad: '#F87171',
  scrim: 'rgba(2, 6, 23, 0.7)',
  shadow: '0 3px 12px rgba(0, 0, 0, 0.3)',
  bars: {general: '#60A5FA', amber: '#FBBF24', destroy: '#F87171', violet: '#A78BFA'},
  callouts: {
    good: {fill: '#064E3B', border: '#10B981', text: '#D1FAE5'},
    warning: {fill: '#3A2A16', border: '#F59E0B', text: '#FDE68A'},
    bad: {fill: '#450A0A', border: '#F87171', text: '#FECACA'},
    info: {fill: '#1E3A8A', border: '#3B82F6', text: '#DBEAFE'},
  },
  gradients: {
    billing: ['#5B21B6', '#1F2937'],
    usage: ['#1E3A8A', '#111827'],
    outages: ['#3A2A16', '#1C1407'],
    appointments: ['#312E81', '#1E1B4B'],
    support: ['#0C4A6E', '#111827'],
    contact: ['#064E3B', '#022C22'],
  },
};

export const palettes = {light, dark};
