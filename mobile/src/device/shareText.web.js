import { setStringAsync } from 'expo-clipboard';

/** Copies `text` to the clipboard in a browser that has no share sheet. */
export async function shareText(text) {
  try {
    await navigator.share({ text });
  } catch (error) {
    // An AbortError means that the user dismissed the share sheet.
    if (error.name !== 'AbortError') return { wasCopied: await setStringAsync(text) };
  }
  return { wasCopied: false };
}
