// New Match and Settings offer the same clock.

export const USUAL_DURATIONS = [80, 70, 60];

export const DURATIONS = [
  ...USUAL_DURATIONS.map((value) => ({ value, label: `${value} min`, testID: `duration-${value}` })),
  { value: 'custom' as const, label: 'Custom', testID: 'duration-custom' },
];

export const DIRECTIONS = [
  { value: 'up', label: 'Count up', testID: 'clock-up' },
  { value: 'down', label: 'Count down', testID: 'clock-down' },
] as const;

export function minutesRule(most: number): string {
  return `Enter whole minutes from 1 to ${most}`;
}
