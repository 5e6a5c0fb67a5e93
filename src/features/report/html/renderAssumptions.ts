import type { Explanation, ExplanationRow } from '../../../components/explanations/explanation';
import { SECTION_TITLES, type Report, type ValueGroup, type ValueRow } from '../model/report';
import { html, type Html, type HtmlContent } from './html';
import {
  renderBreakableSection,
  renderColumns,
  renderNotes,
  renderSection,
  renderValue,
  splitItemsInHalf,
} from './parts';

function renderValueRows(rows: ValueRow[]): Html {
  return html`<table>
    ${rows.map(
      ({ label, value, note }) =>
        html`<tr>
          <td>${label} <span class="detail">${note}</span></td>
          <td class="value-text">${value}</td>
        </tr>`,
    )}
  </table>`;
}

function renderInputGroup({ title, rows }: ValueGroup): Html {
  const [leftRows, rightRows] = splitItemsInHalf(rows);
  return html`<div class="block inputs unbroken">
    <div><h3>${title}</h3></div>
    <div>${renderColumns(renderValueRows(leftRows), renderValueRows(rightRows))}</div>
  </div>`;
}

function renderRuleChanges(ruleChanges: ValueRow[]): HtmlContent {
  const rows = ruleChanges.map(
    ({ label, value, note }) =>
      html`<tr>
        <td>${label}</td>
        <td><b>${value}</b></td>
        <td class="detail">${note}</td>
      </tr>`,
  );
  return (
    rows.length > 0 &&
    renderSection(
      SECTION_TITLES.ruleChanges,
      html`<table class="ruled">
        ${rows}
      </table>`,
    )
  );
}

function renderWorkingRow({ label, value, detail, badge, isTotal }: ExplanationRow): Html {
  return html`<tr class="${isTotal && 'total'}">
    <td>
      ${label} ${badge !== undefined && html`<span class="chip accent">${badge}</span>`}
      ${detail !== undefined && html`<p class="detail">${detail}</p>`}
    </td>
    <td class="figure">${renderValue(value)}</td>
  </tr>`;
}

function renderWorking({ title, value, summary, rows, notes }: Explanation): Html {
  return html`<div class="block working unbroken">
    <div>
      <h3>${title}</h3>
      <p class="value">${renderValue(value)}</p>
      <p class="detail">${summary}</p>
    </div>
    <div>
      <table>
        ${rows.map(renderWorkingRow)}
      </table>
      ${renderNotes(notes)}
    </div>
  </div>`;
}

export function renderAssumptions({ inputGroups, ruleChanges, workings }: Report): HtmlContent {
  return [
    renderBreakableSection(SECTION_TITLES.inputs, inputGroups.map(renderInputGroup)),
    renderRuleChanges(ruleChanges),
    renderBreakableSection(SECTION_TITLES.workings, workings.map(renderWorking)),
  ];
}
