// pdfkit accepts a parsed fontkit font, which @types/pdfkit does not declare.
declare namespace PDFKit.Mixins {
  interface PDFFont {
    font(source: import('./fonts.js').PdfFont, size?: number): this;
  }
}
