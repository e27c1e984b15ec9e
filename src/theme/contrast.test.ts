import { darkColors, elevatedDarkColors, lightColors } from './tokens'

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getLuminance)
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

const TEXT_ON_BACKGROUND = [
  ...['text', 'textMuted', 'accent', 'danger', 'warning', 'success'].flatMap(
    (text) =>
      ['background', 'surface', 'surfaceElevated'].map((background) => [
        text,
        background,
      ]),
  ),
  ['text', 'accentTint'],
  ['textMuted', 'accentTint'],
  ['accent', 'accentTint'],
  ['text', 'controlThumb'],
  ['onAccent', 'accent'],
  ['onAccent', 'danger'],
  ['onDangerTint', 'dangerTint'],
  ['warning', 'warningTint'],
]

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
  ['elevated dark', elevatedDarkColors],
])('the %s theme', (_, colors) => {
  test.each(TEXT_ON_BACKGROUND)(
    '%s on %s meets WCAG AA',
    (text, background) => {
      expect(
        getContrastRatio(colors[text], colors[background]),
      ).toBeGreaterThanOrEqual(4.5)
    },
  )
})

test('a control stands out from a dark sheet at least as from a dark screen', () => {
  const { surface, surfaceElevated } = elevatedDarkColors
  expect(getContrastRatio(surface, surfaceElevated)).toBeGreaterThanOrEqual(
    getContrastRatio(darkColors.surface, darkColors.background),
  )
})
