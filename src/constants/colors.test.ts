import { Palettes } from './colors';

function channels(color, under = [0, 0, 0]) {
  if (color.startsWith('#')) return color.match(/\w\w/g).map((hex) => parseInt(hex, 16));
  const [red, green, blue, alpha] = color.match(/[\d.]+/g).map(Number);
  return [red, green, blue].map((value, index) => value * alpha + under[index] * (1 - alpha));
}

// WCAG 2's relative luminance.
function luminance(rgb) {
  const [red, green, blue] = rgb.map((v) => (v <= 10.31 ? v / 3294.6 : ((v / 255 + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test.each(Object.entries(Palettes))('%s text has a contrast of 4.5 on every fill', (_, palette) => {
  for (const fill of ['page', 'card', 'selected', 'settingsPage']) {
    for (const ink of ['text', 'muted', 'accent', 'danger']) {
      const under = channels(palette[fill]);
      const pair = [under, channels(palette[ink], under)].map((rgb) => luminance(rgb) + 0.05);
      expect(Math.max(...pair) / Math.min(...pair)).toBeGreaterThanOrEqual(4.5);
    }
  }
});
