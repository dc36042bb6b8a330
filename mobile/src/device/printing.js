import { printAsync, printToFileAsync } from 'expo-print';
import { shareStoredFile } from './shareFile';

const A4_SIZE_POINTS = { width: 595, height: 842 };
// iOS rejects with this code when the user closes the print dialog.
const PRINT_CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

export async function printHtml(html) {
  try {
    await printAsync({ html });
  } catch (error) {
    if (error.code !== PRINT_CANCELLED_CODE) throw error;
  }
}

export async function shareHtmlAsPdf(html, fileName) {
  const { uri } = await printToFileAsync({ html, ...A4_SIZE_POINTS });
  await shareStoredFile(uri, fileName);
}
