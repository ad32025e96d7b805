import type { TFunction } from 'i18next';

import type { EmployerComparison } from '../summary/employerComparison';
import type { SummaryNotice, SummaryRow } from '../summary/summaryTypes';
import { html, type Markup } from './markup';

export function renderNotice({ tone, title, message }: SummaryNotice): Markup {
  return html`<div class="notice ${tone}">
    <b>${title}</b>
    <p>${message}</p>
  </div>`;
}

function renderRow({ kind, label, value, working, notes = [] }: SummaryRow): Markup {
  return html`<tr class="${kind}">
    <th scope="row"><bdi>${label}</bdi></th>
    <td>
      ${working && html`<span class="working">${working}</span>`}
      ${notes.map((note) => html`<small class="note muted">${note}</small>`)}
    </td>
    <td class="end">${value}</td>
  </tr>`;
}

export function renderBreakdown(
  title: string,
  rows: SummaryRow[],
  amountHeading: string,
  t: TFunction,
): Markup {
  return html`<h2>${title}</h2>
    <table>
      <thead>
        <tr>
          <th class="item-column">${t('results.pdf.item')}</th>
          <th>${t('results.pdf.working')}</th>
          <th class="amount-column end">${amountHeading}</th>
        </tr>
      </thead>
      <tbody>
        ${rows.map(renderRow)}
      </tbody>
    </table>`;
}

export function renderComparison({ rows, findings }: EmployerComparison, t: TFunction): Markup {
  const renderedRows = rows.map(
    ({ label, estimate, employer, difference }) =>
      html`<tr>
        <th scope="row"><bdi>${label}</bdi></th>
        <td class="end">${estimate}</td>
        <td class="end">${employer}</td>
        <td class="end">${difference}</td>
      </tr>`,
  );
  return html`<h2>${t('results.comparison.title')}</h2>
    <table class="comparison">
      <thead>
        <tr>
          <th class="item-column">${t('results.pdf.item')}</th>
          <th class="amount-column end">${t('results.comparison.estimate')}</th>
          <th class="amount-column end">${t('results.comparison.employer')}</th>
          <th class="end">${t('results.pdf.difference')}</th>
        </tr>
      </thead>
      <tbody>
        ${renderedRows}
      </tbody>
    </table>
    ${findings.map(renderNotice)}`;
}
