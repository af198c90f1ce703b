export type ColorScheme = 'light' | 'dark';

interface MarkerColorValues extends Record<ColorScheme, string> {
  /** Background of a white icon, in both schemes. */
  fill: string;
}

/** `light` and `dark` are text colours, with a contrast of 4.5:1 on that scheme's map and surfaces. */
export const MARKER_COLORS = {
  orange: { fill: '#E0701A', light: '#A84A06', dark: '#FFB070' },
  brown: { fill: '#96704F', light: '#755233', dark: '#D9BA9C' },
  amber: { fill: '#C18500', light: '#855B00', dark: '#F5C85C' },
  coral: { fill: '#D9451A', light: '#B8350F', dark: '#FF9F80' },
  red: { fill: '#E0364A', light: '#BC1F33', dark: '#FF97A1' },
  pink: { fill: '#D6408F', light: '#B02470', dark: '#FF9ACD' },
  purple: { fill: '#8655D9', light: '#6D3AC4', dark: '#C4A8FF' },
  indigo: { fill: '#5863DB', light: '#434DC2', dark: '#ABB3FF' },
  blue: { fill: '#2B7FE0', light: '#1660B8', dark: '#8CC0FF' },
  teal: { fill: '#0E96A0', light: '#066B73', dark: '#66D6DE' },
  green: { fill: '#2F9A54', light: '#1A6E38', dark: '#7FD99C' },
  slate: { fill: '#6B7891', light: '#515D75', dark: '#B4BED1' },
  navy: { fill: '#2B3A63', light: '#16203A', dark: '#C9D4F2' },
} as const satisfies Record<string, MarkerColorValues>;

export type MarkerColor = keyof typeof MARKER_COLORS;
