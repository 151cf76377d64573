/** A function, because the file exists only once Metro has run `buildPdfViewer`. */
export function getViewerAssetId(): number {
  return require('../../../assets/pdf-viewer.generated.html');
}
