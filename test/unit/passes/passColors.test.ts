import { getContrastRatio } from '@/lib/foundation/math/contrast';
import { getCardColors } from '@/lib/theme/passColors';

function getMinContrastRatio({ gradient, foreground, label }) {
  return Math.min(
    ...gradient.flatMap((stop) => [foreground, label].map((text) => getContrastRatio(text, stop))),
  );
}

it.each(['boardingPass', 'eventTicket'])('has legible text on the gradient of %s', (style) => {
  expect(getMinContrastRatio(getCardColors({ style, colors: null }))).toBeGreaterThanOrEqual(4.5);
});

it('keeps the legible colors of an issuer', () => {
  const colors = { background: '#7a003c', foreground: '#ffffff', label: '#ffd7e8' };

  expect(getCardColors({ style: 'generic', colors })).toEqual({
    gradient: ['#7a003c', '#7a003c'],
    foreground: '#ffffff',
    label: '#ffd7e8',
  });
});

it.each(['#ffffff', '#000000', '#777777', '#ff0000'])('replaces illegible text on %s', (color) => {
  const colors = { background: color, foreground: color, label: color };

  const cardColors = getCardColors({ style: 'generic', colors });

  expect(getMinContrastRatio(cardColors)).toBeGreaterThanOrEqual(4.5);
});
