import { DARK_PALETTE, LIGHT_PALETTE } from '../../src/core/theme/palette';

// The WCAG 2 definitions.
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('%s palette', (_name, palette) => {
  const textPairs = ['text', 'secondaryText', 'mutedText', 'primary'].flatMap((textRole) =>
    ['page', 'surface', 'recessed'].map((backgroundRole) => [textRole, backgroundRole]),
  );

  it.each(textPairs)('gives %s on %s a contrast of at least 4.5', (textRole, backgroundRole) => {
    const contrast = calculateContrast(palette[textRole], palette[backgroundRole]);

    expect(contrast).toBeGreaterThanOrEqual(4.5);
  });

  it.each(Object.entries(palette.tones))(
    'gives the %s tone a contrast of at least 4.5',
    (_tone, { text, fill }) => {
      expect(calculateContrast(text, fill)).toBeGreaterThanOrEqual(4.5);
    },
  );
});
