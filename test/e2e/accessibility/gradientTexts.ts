import type { Page } from '@playwright/test';

/** Red, green and blue from 0 to 255, then alpha from 0 to 1. */
type Color = [number, number, number, number];

interface GradientText {
  text: string;
  /** The gradient's colors. */
  stops: Color[];
  /** The background colors between the gradient and the text, the lowest first. */
  layers: Color[];
  color: Color;
}

const MIN_TEXT_CONTRAST = 4.5;
const MIN_ICON_CONTRAST = 3;
const ICON_PATTERN = /^\p{Private_Use}+$/u;
// A mix of two stops can be darker than either.
const SAMPLE_FRACTIONS = [0, 0.25, 0.5, 0.75, 1];

/** Runs in the page. */
function listGradientTexts(): GradientText[] {
  function parseColors(css: string, opacity = 1) {
    return [...css.matchAll(/rgba?\(([^)]+)\)/g)].map(([, channels]): Color => {
      const [red, green, blue, alpha = 1] = channels.split(',').map(Number);
      return [red, green, blue, alpha * opacity];
    });
  }

  function describeText(textNode: Node): GradientText[] {
    const layers: Color[] = [];
    let opacity = 1;
    for (let element = textNode.parentElement; element; element = element.parentElement) {
      const style = getComputedStyle(element);
      if (style.backgroundImage.includes('linear-gradient')) {
        const [color] = parseColors(getComputedStyle(textNode.parentElement).color, opacity);
        const stops = parseColors(style.backgroundImage);
        return [{ text: textNode.textContent, stops, layers, color }];
      }
      layers.unshift(...parseColors(style.backgroundColor));
      opacity *= Number(style.opacity);
    }
    return [];
  }

  return [...document.querySelectorAll('#root *')]
    .filter((element) => element.checkVisibility())
    .flatMap((element) => [...element.childNodes])
    .filter((node) => node.nodeType === Node.TEXT_NODE && node.textContent.trim() !== '')
    .flatMap(describeText);
}

function mixColors(bottom: Color, top: Color, topFraction = top[3]): Color {
  const mixChannel = (index: number) => bottom[index] + (top[index] - bottom[index]) * topFraction;
  return [mixChannel(0), mixChannel(1), mixChannel(2), 1];
}

/** Returns WCAG 2's relative luminance of `color`. */
function getLuminance(color: Color) {
  const [red, green, blue] = color
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(background: Color, foreground: Color) {
  const luminances = [background, mixColors(background, foreground)].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Returns the lowest contrast of `color` anywhere along `stops`, wherever the text lies. */
function getLowestContrast({ stops, layers, color }: GradientText) {
  const ratios = stops
    .slice(1)
    .flatMap((stop, index) =>
      SAMPLE_FRACTIONS.map((fraction) => mixColors(stops[index], stop, fraction)),
    )
    .map((sample) => layers.reduce((bottom, layer) => mixColors(bottom, layer), sample))
    .map((background) => getContrastRatio(background, color));
  return Math.min(...ratios);
}

/** Calculates the contrast of each text and icon on a gradient, which axe cannot judge. */
export async function measureGradientTexts(page: Page) {
  const gradientTexts = await page.evaluate(listGradientTexts);
  return gradientTexts.map((gradientText) => ({
    text: gradientText.text,
    contrast: getLowestContrast(gradientText),
    minContrast: ICON_PATTERN.test(gradientText.text) ? MIN_ICON_CONTRAST : MIN_TEXT_CONTRAST,
  }));
}
