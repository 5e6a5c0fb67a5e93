import { listFundingSegments } from '../../../components/funding';
import type { Payment } from '../../../components/schedule/describePayments';
import type { TableGroup } from '../../../components/schedule/table';
import { formatNumber } from '../../../format/number';
import { SECTION_TITLES, type Report } from '../model/report';
import { html, type Html } from './html';
import { renderFigureCells, renderHeadings, renderNotes, renderSection } from './parts';

function renderPayment(payment: Payment, sourceLabels: string[], className = ''): Html {
  const { title, subtitle, amount, parts, funding, shortfall, notes } = payment;
  const sourceCells = listFundingSegments(funding)
    .filter(({ label }) => sourceLabels.includes(label))
    .map((source) => (Math.round(source.amount) > 0 ? formatNumber(source.amount) : '–'));
  const partsText = parts.map((part) => `${part.label} ${formatNumber(part.amount)}`).join(' · ');
  const remarks = [
    ...(partsText ? [html`<p class="detail">${partsText}</p>`] : []),
    ...(shortfall ? [html`<p class="warning-text"><b>${shortfall.title}</b> ${shortfall.message}</p>`] : []),
    ...notes.map((note) => html`<p class="detail">${note}</p>`),
  ];
  return html`<tbody class="${shortfall ? 'short' : className}">
    <tr>
      <td><b>${title}</b> <span class="detail">${subtitle}</span></td>
      <td class="figure"><b>${formatNumber(amount)}</b></td>
      ${renderFigureCells(sourceCells)}
    </tr>
    ${
      remarks.length > 0 &&
      html`<tr class="remarks">
        <td colspan="${sourceCells.length + 2}">${remarks}</td>
      </tr>`
    }
  </tbody>`;
}

export function renderSchedule({ stages, totalPayment, instalments, stageDatesNote }: Report): Html {
  const hasShortfall = stages.some(({ shortfall }) => shortfall !== null);
  const sourceLabels = listFundingSegments(totalPayment.funding)
    .filter(({ color }) => hasShortfall || color !== 'danger')
    .map(({ label }) => label);
  const table = html`<table class="grouped schedule">
    ${renderHeadings(['In S$'], ['Amount', ...sourceLabels])}
    ${stages.map((stage) => renderPayment(stage, sourceLabels))}
    ${renderPayment({ ...totalPayment, parts: [], notes: [] }, sourceLabels, 'shaded')}
    ${instalments && renderPayment(instalments.payment, sourceLabels)}
  </table>`;
  return renderSection(SECTION_TITLES.schedule, [table, renderNotes([stageDatesNote])]);
}

function renderFundsGroup({ title, subtitle, rows }: TableGroup): Html {
  const titleCell = html`<th rowspan="${rows.length}">
    <b>${title}</b> <span class="detail">${subtitle}</span>
  </th>`;
  return html`<tbody>
    ${rows.map(
      ({ label, cells, emphasis }, index) =>
        html`<tr class="${emphasis}">
          ${index === 0 && titleCell}
          <td>${label}</td>
          ${renderFigureCells(cells)}
        </tr>`,
    )}
  </tbody>`;
}

export function renderFundsFlow({ fundsFlow, fundsNotes }: Report): Html {
  const table = html`<table class="grouped funds">
    ${renderHeadings([fundsFlow.labelHeading, ''], fundsFlow.cellHeadings)}
    ${fundsFlow.groups.map(renderFundsGroup)}
  </table>`;
  return renderSection(SECTION_TITLES.fundsFlow, [table, renderNotes([fundsNotes.join(' ')])]);
}
