import { colors, tones } from './colors';

function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const channel = parseInt(hex.slice(at, at + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

const pairs = [
  ...Object.values(tones).flatMap(({ text, wash, tint, solid }) => [
    [text, wash],
    [text, tint],
    [colors.textSecond, tint],
    [solid, colors.onBrand],
  ]),
  [colors.textThird, colors.page],
  [colors.brand, colors.onBrandSoft],
] as [string, string][];

test('every text colour keeps a contrast of 4.5 on its grounds', () => {
  const weak = pairs.filter(
    ([dark, light]) => (luminance(light) + 0.05) / (luminance(dark) + 0.05) < 4.5,
  );
  expect(weak).toEqual([]);
});
