import { PALETTES } from './colors';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function findPairsBelow(minimumRatio, colorPairs) {
  return colorPairs.filter((colorPair) => {
    const luminances = colorPair.map((color) => getLuminance(color) + 0.05);
    return Math.max(...luminances) / Math.min(...luminances) < minimumRatio;
  });
}

describe.each(Object.entries(PALETTES))('%s palette', (_scheme, palette) => {
  test('text has a contrast of 4.5 on the page, a card and its own tint', () => {
    const colorPairs = Object.values(palette.hues).flatMap((hue) =>
      [palette.page, palette.card, hue.tint].flatMap((background) => [
        [hue.text, background],
        [palette.text, background],
      ]),
    );
    expect(findPairsBelow(4.5, colorPairs)).toEqual([]);
  });

  test('button text has a contrast of 4.5', () => {
    const colorPairs = [palette.primaryButton, palette.destructiveButton].map((fill) => [
      palette.buttonText,
      fill,
    ]);
    expect(findPairsBelow(4.5, colorPairs)).toEqual([]);
  });

  test('outlines have a contrast of 3', () => {
    const colorPairs = [palette.page, palette.card].map((background) => [
      palette.outline,
      background,
    ]);
    expect(findPairsBelow(3, colorPairs)).toEqual([]);
  });
});
