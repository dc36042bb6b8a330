let printFrame = null;

/** Prints from a hidden frame, because expo-print in a browser prints the whole app. */
export async function printHtml(html) {
  // The frame outlives print(), which returns before a phone's browser has rendered the pages.
  printFrame?.remove();
  const frame = document.createElement('iframe');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.srcdoc = html;
  frame.onload = () => frame.contentWindow.print();
  printFrame = document.body.appendChild(frame);
}

/** A browser saves a PDF from its print dialog. */
export const shareHtmlAsPdf = null;
