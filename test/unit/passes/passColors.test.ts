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

it('shows the colors of an issuer without a gradient', () => {
  const colors = { background: '#7a003c', foreground: '#ffffff', label: '#ffd7e8' };

  expect(getCardColors({ style: 'generic', colors })).toEqual({
    gradient: ['#7a003c', '#7a003c'],
    foreground: '#ffffff',
    label: '#ffd7e8',
  });
});
