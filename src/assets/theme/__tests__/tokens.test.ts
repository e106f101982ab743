import { getTint, themes, TONES } from '../tokens';

const MIN_TEXT_CONTRAST = 4.5;
const SURFACES = ['background', 'card'];

function parseChannels(color) {
  return color.match(/\w\w/g).map((hex) => Number.parseInt(hex, 16) / 255);
}

function blendColors(overlay, surface) {
  const [red, green, blue, alpha] = parseChannels(overlay);
  const surfaceChannels = parseChannels(surface);
  return [red, green, blue].map(
    (channel, index) => channel * alpha + surfaceChannels[index] * (1 - alpha),
  );
}

function getLuminance(channels) {
  const [red, green, blue] = channels.map((channel) =>
    channel <= 0.040_45 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstChannels, secondChannels) {
  const luminances = [getLuminance(firstChannels), getLuminance(secondChannels)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function pairWithSurfaces(colorNames) {
  return colorNames.flatMap((colorName) => SURFACES.map((surface) => [colorName, surface]));
}

describe.each(['dark', 'light'])('%s palette', (scheme) => {
  const { colors } = themes[scheme];

  test.each([
    ...pairWithSurfaces(['text', ...TONES]),
    ['onFill', 'accentFill'],
    ['onFill', 'dangerFill'],
    ['onFill', 'mediaBackground'],
    ['onFill', 'panic'],
    ['onFill', 'panicHold'],
    ['onBrightFill', 'successFill'],
    ['onBrightFill', 'warningFill'],
  ])('%s text on %s has a contrast of at least 4.5', (foreground, surface) => {
    const contrast = getContrast(parseChannels(colors[foreground]), parseChannels(colors[surface]));

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(pairWithSurfaces(TONES))(
    '%s pill text on its tint over %s has a contrast of at least 4.5',
    (tone, surface) => {
      const tint = blendColors(getTint(colors[tone]), colors[surface]);

      const contrast = getContrast(parseChannels(colors[tone]), tint);

      expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  test.each(SURFACES)('the field border on %s has a contrast of at least 3', (surface) => {
    const contrast = getContrast(parseChannels(colors.fieldBorder), parseChannels(colors[surface]));

    expect(contrast).toBeGreaterThanOrEqual(3);
  });
});
