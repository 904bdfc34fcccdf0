import { NotoSansBengali_500Medium } from '@expo-google-fonts/noto-sans-bengali/500Medium';
import { NotoSansDevanagari_500Medium } from '@expo-google-fonts/noto-sans-devanagari/500Medium';
import { Asset } from 'expo-asset';
import { fonts } from './typography';

const FILES_BY_RANGE = {
  'U+0900-097F': NotoSansDevanagari_500Medium,
  'U+0980-09FF': NotoSansBengali_500Medium,
};

/** A computer may lack these scripts. The browser reads a file only once a name needs it. */
export function addScriptFonts(): void {
  for (const [unicodeRange, file] of Object.entries(FILES_BY_RANGE)) {
    const source = `url("${Asset.fromModule(file).uri}")`;
    for (const family of Object.values(fonts)) {
      document.fonts.add(new FontFace(family, source, { unicodeRange, display: 'swap' }));
    }
  }
}
