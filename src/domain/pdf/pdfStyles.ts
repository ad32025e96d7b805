import { COLORS } from '../../constants/theme';
import { html } from './markup';

const colors = COLORS.light;

// The files adapter sets the page margins. A linked font can give a PDF with no text, so only system
// fonts are named. All text is dark, so that it stays readable where backgrounds are not printed.
export const PDF_STYLES = html`<style>
  * {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  body {
    color: ${colors.text};
    font-family:
      -apple-system,
      Roboto,
      Noto Sans,
      Noto Sans Arabic,
      Arial,
      sans-serif;
    font-size: 9pt;
    line-height: 12.5pt;
    overflow-wrap: break-word;
  }
  header,
  .brand,
  .headline {
    display: flex;
    align-items: center;
    justify-content: space-between;
  }
  .brand b {
    margin-inline-start: 7pt;
    font-size: 13pt;
  }
  .headline {
    margin-top: 10pt;
    padding: 10pt 14pt;
    border-radius: 10pt;
    background: ${colors.primaryContainer};
  }
  h1 {
    font-size: 15pt;
    line-height: 21pt;
  }
  h2 {
    margin: 11pt 0 3pt;
    font-size: 10pt;
    break-after: avoid;
  }
  .label {
    font-size: 10.5pt;
    line-height: 15pt;
  }
  .figure {
    color: ${colors.primary};
    font-size: 21pt;
    font-weight: bold;
    line-height: 27pt;
    white-space: nowrap;
  }
  .negative {
    background: ${colors.errorContainer};
  }
  .negative .figure {
    color: ${colors.error};
  }
  dl div {
    display: inline-block;
    width: 25%;
    padding-bottom: 3pt;
    padding-inline-end: 6pt;
    vertical-align: top;
  }
  table {
    width: 100%;
    border-collapse: collapse;
    table-layout: fixed;
  }
  th,
  td {
    padding: 3pt 0;
    border-bottom: 0.5pt solid ${colors.border};
    font-weight: normal;
    text-align: start;
    vertical-align: top;
  }
  th + th,
  th + td,
  td + td {
    padding-inline-start: 10pt;
  }
  .item-column {
    width: 29%;
  }
  .amount-column {
    width: 21%;
  }
  .comparison .amount-column {
    width: 16%;
  }
  .total th,
  .total td {
    border-top: 0.75pt solid ${colors.text};
    border-bottom: 0;
    font-weight: bold;
  }
  .total {
    break-before: avoid;
  }
  .working,
  .note {
    display: inline-block;
    margin-inline-end: 8pt;
  }
  .end {
    text-align: end;
  }
  .muted,
  dt,
  thead,
  footer {
    color: ${colors.textMuted};
  }
  small,
  dt,
  thead,
  footer {
    font-size: 8pt;
    line-height: 11.5pt;
  }
  .notice {
    margin-top: 7pt;
    padding-inline-start: 8pt;
    border-inline-start: 2.5pt solid ${colors.primary};
  }
  .notice p {
    white-space: pre-line;
  }
  .warning {
    border-color: ${colors.warning};
  }
  .error {
    border-color: ${colors.error};
  }
  footer {
    margin-top: 12pt;
    padding-top: 3pt;
    border-top: 0.5pt solid ${colors.border};
  }
  footer p {
    margin-top: 3pt;
  }
  footer b {
    color: ${colors.text};
  }
  tr,
  footer,
  .notice {
    break-inside: avoid;
  }
</style>`;
