import type { TFunction } from 'i18next';

import { MARK } from '../../constants/mark';
import type { Calculation } from '../calculation';
import { toCalendarDate } from '../calendarDate';
import { formatLongDate } from '../formatDate';
import { getDirection, type Language } from '../language';
import { buildResultSummary, type ResultSummary } from '../resultSummary';
import { html, type Markup } from './markup';
import { PDF_STYLES } from './pdfStyles';
import { renderBreakdown, renderComparison, renderNotice } from './pdfTables';

const MARK_SIZE = MARK.viewBoxSize;

const MARK_IMAGE = html`<svg width="24pt" height="24pt" viewBox="0 0 ${MARK_SIZE} ${MARK_SIZE}">
  <rect width="100%" height="100%" rx="${MARK.cornerRadius}" fill="${MARK.backgroundColor}" />
  <g fill="none" stroke-linecap="round" stroke-linejoin="round">
    <path d="${MARK.ringPath}" stroke="${MARK.ringColor}" stroke-width="${MARK.ringStrokeWidth}" />
    <path
      d="${MARK.checkPath}"
      stroke="${MARK.checkColor}"
      stroke-width="${MARK.checkStrokeWidth}"
    />
  </g>
</svg>`;

function renderHeadline({ title, figure }: ResultSummary, label: string): Markup {
  return html`<section class="headline ${figure.isNegative && 'negative'}">
    <div>
      <h1>${title}</h1>
      <p class="label"><bdi>${label}</bdi></p>
    </div>
    <div class="end">
      <p class="muted">${figure.caption}</p>
      <p class="figure">${figure.text}</p>
    </div>
  </section>`;
}

function renderInputs({ inputs }: ResultSummary, t: TFunction): Markup {
  const entries = inputs.map(
    ({ label, value }) =>
      html`<div>
        <dt>${label}</dt>
        <dd>${value}</dd>
      </div>`,
  );
  return html`<h2>${t('results.inputsTitle')}</h2>
    <dl>${entries}</dl>`;
}

function renderFooter({ citations, coverage, disclaimer }: ResultSummary, t: TFunction): Markup {
  return html`<footer>
    <p><b>${disclaimer}</b> ${t('results.pdf.independence')}</p>
    ${citations.length > 0 && html`<p><b>${t('results.law.title')}.</b> ${citations.join('. ')}.</p>`}
    <p><b>${t('coverage.title')}.</b> ${coverage}</p>
  </footer>`;
}

/** The document that the files service prints to a PDF. */
export function buildResultHtml(
  calculation: Calculation,
  t: TFunction,
  language: Language,
): string {
  const summary = buildResultSummary(calculation, t, language);
  const { title, notices, rows, gratuityRows, paymentNotice, comparison } = summary;
  const date = formatLongDate(toCalendarDate(new Date(calculation.createdAt)), language);
  const amountHeading = t(
    calculation.type === 'leave' ? 'results.pdf.amountInDays' : 'results.pdf.amountInDirhams',
  );
  return html`<!doctype html>
    <html lang="${language}" dir="${getDirection(language)}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${PDF_STYLES}
      </head>
      <body>
        <header>
          <div class="brand">${MARK_IMAGE}<b>${t('appName')}</b></div>
          <p class="muted">${date}</p>
        </header>
        ${renderHeadline(summary, calculation.label)} ${notices.map(renderNotice)}
        ${paymentNotice && renderNotice(paymentNotice)} ${renderInputs(summary, t)}
        ${renderBreakdown(t('results.pdf.breakdown'), rows, amountHeading, t)}
        ${gratuityRows && renderBreakdown(t('results.settlement.gratuityTitle'), gratuityRows, amountHeading, t)}
        ${comparison && comparison.rows.length > 0 && renderComparison(comparison, t)}
        ${renderFooter(summary, t)}
      </body>
    </html>`.source;
}
