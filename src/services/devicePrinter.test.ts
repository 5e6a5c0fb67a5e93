import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { devicePrinter } from './devicePrinter';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/1.pdf' })) }));

it('prints an A4 page, with margins as an option on iOS only', async () => {
  const margins = Platform.OS === 'ios' ? { top: 36, right: 36, bottom: 36, left: 36 } : undefined;

  await devicePrinter.printToFile('<p>Report</p>', 36);

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: '<p>Report</p>',
    width: 595,
    height: 842,
    textZoom: 100,
    margins,
  });
});

it('leaves the margins to CSS on Android only', () => {
  expect(devicePrinter.marginSource).toBe(Platform.OS === 'android' ? 'CSS' : 'PRINTER');
});

it('resolves to the URI of the PDF', async () => {
  await expect(devicePrinter.printToFile('', 36)).resolves.toBe('file:///cache/1.pdf');
});
