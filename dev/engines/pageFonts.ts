import type { PageFonts } from '@/lib/imaging/drawingBoxes';
import type { SkiaLibrary } from '@/lib/imaging/skiaContext';

/**
 * CanvasKit has no system fonts. These are paths in node_modules by family, in order of preference.
 * Unifont has every script of the Basic Multilingual Plane.
 */
export const PAGE_FONT_PATHS = {
  Inter: [
    '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
    '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
  ],
  DejaVu: ['@fontsource/dejavu-sans/files/dejavu-sans-latin-400-normal.woff'],
  Unifont: ['@fontsource/unifont/files/unifont-latin-400-normal.woff'],
};

export async function loadPageFonts(
  { Skia }: SkiaLibrary,
  readFont: (modulePath: string) => Promise<Uint8Array>,
): Promise<PageFonts> {
  const provider = Skia.TypefaceFontProvider.Make();
  for (const [family, modulePaths] of Object.entries(PAGE_FONT_PATHS)) {
    for (const modulePath of modulePaths) {
      const data = Skia.Data.fromBytes(await readFont(modulePath));
      const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(data);
      if (!typeface) throw new Error(`Skia cannot read the font ${modulePath}`);
      provider.registerFont(typeface, family);
    }
  }
  return { provider, families: Object.keys(PAGE_FONT_PATHS) };
}
