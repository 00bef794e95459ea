import {
  activityColors,
  childColors,
  colors,
  screenGradientStops,
  statusColors,
} from '../../../src/theme';

/** Returns the WCAG 2 relative luminance of a `#RRGGBB` colour. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map(index => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(foreground, background) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap(foreground =>
    backgrounds.map(background => ({ foreground, background })),
  );
}

const colorPairs = [
  ...Object.values(statusColors),
  ...Object.values(activityColors),
  ...childColors,
  ...listPairs(
    [
      colors.text,
      colors.secondaryText,
      colors.primary,
      statusColors.danger.foreground,
      statusColors.success.foreground,
    ],
    [
      colors.selectedFill,
      statusColors.neutral.background,
      ...screenGradientStops.map(stop => stop.color),
    ],
  ),
  ...listPairs(
    [colors.inverseText],
    [
      colors.primary,
      colors.inverseSurface,
      statusColors.danger.foreground,
      ...childColors.map(pair => pair.foreground),
    ],
  ),
  { foreground: colors.inverseAccent, background: colors.inverseSurface },
];

it.each(colorPairs)(
  'gives $foreground on $background a contrast of at least 4.5',
  ({ foreground, background }) => {
    expect(getContrastRatio(foreground, background)).toBeGreaterThanOrEqual(4.5);
  },
);
