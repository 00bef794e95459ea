import type { Activity } from '@sunweeks/domain/camp';

/** A text colour and the fill that it is readable on. */
export interface ColorPair {
  foreground: string;
  background: string;
}

export const colors = {
  primary: '#C72C62',
  /** Too light for text; for decoration only. */
  decoration: '#E8638B',
  selectedFill: '#FFF0F4',
  text: '#1E293B',
  secondaryText: '#5B687C',
  inverseText: '#FFFFFF',
  inverseAccent: '#FFB5C5',
  surface: '#FFFFFF',
  inverseSurface: '#1E293B',
  border: '#E5E7EB',
  inputBorder: '#CBD2DC',
  skeleton: '#E9ECF2',
} as const;

export const screenGradientStops = [
  { offset: 0, color: '#FFFFFF' },
  { offset: 0.26, color: '#FFEFF3' },
  { offset: 0.62, color: '#F8F5FC' },
  { offset: 1, color: '#EAF3FF' },
] as const;

export const statusColors = {
  danger: { foreground: '#B91C1C', background: '#FEE2E2' },
  warning: { foreground: '#8A5200', background: '#FEF3C7' },
  success: { foreground: '#1C6B45', background: '#DCF5E6' },
  neutral: { foreground: '#475569', background: '#F1F3F7' },
} as const satisfies Record<string, ColorPair>;

export type StatusVariant = keyof typeof statusColors;

export const activityColors: Record<Activity, ColorPair> = {
  sports: { foreground: '#0B628F', background: '#E0F2FE' },
  arts: { foreground: '#A3286B', background: '#FCE7F3' },
  STEM: { foreground: '#3450A8', background: '#E8EEFF' },
  music: { foreground: '#9A4208', background: '#FFEDD5' },
  outdoor: statusColors.success,
  academic: { foreground: '#0E6670', background: '#DCF3F5' },
  theater: { foreground: '#6B3FA0', background: '#F1E8FC' },
  other: statusColors.neutral,
};

/** One pair for each of ten children. None is red or amber, which mark clashes. */
export const childColors = [
  { foreground: '#7048A8', background: '#EFE7FA' },
  { foreground: '#0F766E', background: '#DDF4EE' },
  { foreground: '#1D69A8', background: '#E0F0FC' },
  { foreground: '#4A7210', background: '#EAF5D6' },
  { foreground: '#96299E', background: '#F9E5FA' },
  { foreground: '#4546B8', background: '#E7E8FD' },
  { foreground: '#0B6C85', background: '#D9F3F9' },
  { foreground: '#1F7335', background: '#DFF5E1' },
  { foreground: '#27457A', background: '#DFE7F5' },
  { foreground: '#6D4468', background: '#F1E5EF' },
] as const satisfies ColorPair[];

/** `childIndex` is the child's index in the family, or -1 for a child that has just been deleted. */
export function getChildColors(childIndex: number): ColorPair {
  return childColors[childIndex] ?? statusColors.neutral;
}
