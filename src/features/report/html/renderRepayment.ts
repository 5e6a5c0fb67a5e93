import { listFundingSegments } from '../../../components/funding';
import type { Instalments } from '../../../components/schedule/describeInstalments';
import { listTableRows, type TitledTable } from '../../../components/schedule/table';
import { calculateYearBars } from '../../../components/schedule/yearBars';
import type { AmortisationYear } from '../../../domain';
import { formatMoney } from '../../../format/number';
import { SECTION_TITLES } from '../model/report';
import { html, type Html } from './html';
import {
  renderColumns,
  renderNotes,
  renderSection,
  renderTable,
  renderValue,
  splitItemsInHalf,
} from './parts';

function renderTitledTable({ title, table, note }: TitledTable): Html {
  return html`${renderTable({ ...table, labelHeading: title }, listTableRows(table))}${note && renderNotes([note])}`;
}

function renderOverview({ headline, payment, loanAmount, totalInterest, rateRises }: Instalments): Html {
  const splitText = listFundingSegments(payment.funding)
    .filter(({ amount }) => Math.round(amount) > 0)
    .map(({ label, amount }) => `${label} ${formatMoney(amount)}`)
    .join(' · ');
  return renderColumns(
    html`<h3>${headline}</h3>
      <p class="value">${renderValue(payment.amount)}</p>
      <p>${splitText}</p>
      ${renderNotes(payment.notes)}
      <p class="note">
        Total interest on the ${formatMoney(loanAmount)} loan: <b>${formatMoney(totalInterest)}</b>
      </p>`,
    renderTitledTable(rateRises),
  );
}

function renderChart(years: AmortisationYear[]): Html {
  const bars = calculateYearBars(years);
  return html`<p class="legend detail">
      <span class="fill-loan"></span> Principal <span class="fill-neutral"></span> Interest
    </p>
    <div class="chart">
      ${bars.map(
        (bar) =>
          html`<div>
            <div class="fill-neutral" style="height: ${bar.interestHeightPct}%"></div>
            <div class="fill-loan" style="height: ${bar.principalHeightPct}%"></div>
          </div>`,
      )}
    </div>
    <div class="axis detail">
      ${bars.map((bar) => html`<div>${bar.hasAxisLabel && bar.yearNumber}</div>`)}
    </div>`;
}

function renderYears({ years, yearTable, yearNote }: Instalments): Html {
  const [earlyRows, lateRows] = splitItemsInHalf(listTableRows(yearTable));
  return html`<div class="subsection unbroken">
    ${renderChart(years)}
    ${renderColumns(renderTable(yearTable, earlyRows), lateRows.length > 0 && renderTable(yearTable, lateRows))}
    ${renderNotes([yearNote])}
  </div>`;
}

export function renderRepayment(instalments: Instalments): Html {
  const { steps } = instalments;
  return renderSection(SECTION_TITLES.repayment, [
    renderOverview(instalments),
    steps && html`<div class="subsection unbroken">${renderTitledTable(steps)}</div>`,
    renderYears(instalments),
  ]);
}
