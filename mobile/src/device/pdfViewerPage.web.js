export async function getPdfViewerUrl() {
  return `${process.env.EXPO_BASE_URL}/generated/pdf-viewer/index.html`;
}
