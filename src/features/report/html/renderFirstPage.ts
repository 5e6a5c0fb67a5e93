import { listFundingSegments } from '../../../components/funding';
import { STATUS_LABELS } from '../../../components/labels';
import type { Payment } from '../../../components/schedule/describePayments';
import { formatNumber } from '../../../format/number';
import {
  REPORT_LABEL,
  SECTION_TITLES,
  type Report,
  type ReportFigure,
  type ReportSummary,
} from '../model/report';
import { html, type Html } from './html';
import { renderColumns, renderNotes, renderSection, renderValue, splitItemsInHalf } from './parts';

function renderHeader({ title, subtitle, dateLines, preparedByLines }: Report): Html {
  return html`<header>
    <div class="heading">
      <p class="report-label">${REPORT_LABEL}</p>
      <h1>${title}</h1>
      <p class="subtitle">${subtitle}</p>
      <p class="detail">${dateLines.join(' · ')}</p>
    </div>
    ${
      preparedByLines.length > 0 &&
      html`<div class="prepared-by">
        <p class="detail">Prepared by</p>
        ${preparedByLines.map((line) => html`<p>${line}</p>`)}
      </div>`
    }
  </header>`;
}

function renderFigure({ label, value, detail, isPassed }: ReportFigure): Html {
  const result =
    isPassed !== undefined &&
    html` <span class="chip ${isPassed ? 'success' : 'danger'}">${isPassed ? 'Pass' : 'Fail'}</span>`;
  return html`<div>
    <p class="label">${label}</p>
    <p class="value">${renderValue(value)}${result}</p>
    <p class="detail">${detail}</p>
  </div>`;
}

function renderSummary({ status, headline, reasons, mainFigures, otherFigures }: ReportSummary): Html {
  return html`<div class="summary">
      <p><span class="chip ${status}">${STATUS_LABELS[status]}</span></p>
      <p class="headline">${headline}</p>
      ${reasons.length > 0 && html`<p class="reasons">${reasons.join(' ')}</p>`}
      <div class="figures">${mainFigures.map(renderFigure)}</div>
    </div>
    ${splitItemsInHalf(otherFigures).map((figures) => html`<div class="figures tiles">${figures.map(renderFigure)}</div>`)}`;
}

/** Each source has a labelled bar of its own, because the cash and CPF colours are the same grey in print. */
function renderFunding({ title, subtitle, amount, parts, funding, notes }: Payment): Html {
  const sources = listFundingSegments(funding).filter(
    (source) => source.color !== 'danger' || Math.round(source.amount) > 0,
  );
  const costTable = html`<table class="ruled">
    ${parts.map(
      (part) =>
        html`<tr>
          <td>${part.label}</td>
          <td class="figure">${formatNumber(part.amount)}</td>
        </tr>`,
    )}
    <tr class="total">
      <td>${title} <span class="detail">${subtitle}</span></td>
      <td class="figure">${renderValue(amount)}</td>
    </tr>
  </table>`;
  const sourceTable = html`<table class="ruled">
    ${sources.map(
      (source) =>
        html`<tr class="${source.color === 'danger' && 'danger'}">
          <td>${source.label}</td>
          <td class="bar-cell">
            <div class="track">
              <div class="fill-${source.color}" style="width: ${(source.amount / amount) * 100}%"></div>
            </div>
          </td>
          <td class="figure">${formatNumber(source.amount)}</td>
        </tr>`,
    )}
  </table>`;
  return renderSection(SECTION_TITLES.funding, renderColumns(costTable, [sourceTable, renderNotes(notes)]));
}

export function renderFirstPage(report: Report): Html {
  return html`<div class="first-page">
    ${renderHeader(report)} ${renderSummary(report.summary)} ${renderFunding(report.totalPayment)}
    <p class="disclaimer unbroken">${report.disclaimer}</p>
  </div>`;
}
