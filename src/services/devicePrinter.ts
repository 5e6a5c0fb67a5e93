import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import type { Printer } from './Services';

/** In points. The default page of expo-print is US Letter. */
const A4_PAGE_SIZE = { width: 595, height: 842 };

// expo-print reads `margins` on iOS and CSS `@page` on Android.
const marginSource = Platform.OS === 'ios' ? 'PRINTER' : 'CSS';

export const devicePrinter: Printer = {
  marginSource,
  async printToFile(html, marginPt) {
    const margins = { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt };
    const { uri } = await printToFileAsync({
      html,
      ...A4_PAGE_SIZE,
      // Android's WebView otherwise follows the system font size, which would change the page layout.
      textZoom: 100,
      ...(marginSource === 'PRINTER' && { margins }),
    });
    return uri;
  },
};
