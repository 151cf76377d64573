declare namespace PDFKit.Mixins {
  interface PDFFont {
    /** PDFKit also accepts an opened font, which its published types do not say yet. */
    font(source: { layout(text: string): unknown }, size?: number): this;
  }
}
