import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { useEffect, useState } from 'react';

import interRegular from '@assets/fonts/Inter-Regular.ttf';
import interSemiBold from '@assets/fonts/Inter-SemiBold.ttf';

async function buildFontFace(assetId: number, weight: number): Promise<string> {
  const asset = await Asset.fromModule(assetId).downloadAsync();
  const base64 = await new File(asset.localUri ?? asset.uri).base64();
  return `@font-face{font-family:Inter;font-weight:${weight};src:url(data:font/ttf;base64,${base64})}`;
}

/**
 * Inter as inline CSS, because a web view cannot use the app's fonts. Undefined while loading, and empty if the files
 * cannot be read, which leaves the system font.
 */
export function useFontFaceCss(): string | undefined {
  const [css, setCss] = useState<string>();
  useEffect(() => {
    Promise.all([buildFontFace(interRegular, 400), buildFontFace(interSemiBold, 600)]).then(
      (fontFaces) => setCss(fontFaces.join('')),
      () => setCss('')
    );
  }, []);
  return css;
}
