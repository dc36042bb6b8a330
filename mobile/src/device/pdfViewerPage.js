import { Asset } from 'expo-asset';

/** Resolves to the file:// URL of the page that pdfViewer/build.js bundles into the app. */
export async function getPdfViewerUrl() {
  const [asset] = await Asset.loadAsync(require('../../assets/generated/pdf-viewer.html'));
  return asset.localUri;
}
