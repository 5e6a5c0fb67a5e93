import type { Table, TableRow } from '../../../components/schedule/table';
import { CURRENCY_SIGN, formatNumber } from '../../../format/number';
import { html, type Html, type HtmlContent } from './html';

/** A number is an amount of money, with a small currency sign. */
export function renderValue(value: number | string): Html {
  if (typeof value === 'string') return html`${value}`;
  return html`<span class="sign">${CURRENCY_SIGN}</span>${formatNumber(value)}`;
}

export function renderNotes(notes: string[]): HtmlContent {
  return notes.map((note) => html`<p class="note">${note}</p>`);
}

/** Moves to a new page whole, if it fits on one. */
export function renderSection(title: string, content: HtmlContent): Html {
  return html`<section class="unbroken">
    <h2>${title}</h2>
    ${content}
  </section>`;
}

/** May break between its blocks. The title stays with the first. */
export function renderBreakableSection(title: string, [firstBlock, ...otherBlocks]: Html[]): Html {
  return html`${renderSection(title, firstBlock)}${otherBlocks}`;
}

/** Two columns of equal width. */
export function renderColumns(left: HtmlContent, right: HtmlContent): Html {
  return html`<div class="columns">
    <div>${left}</div>
    <div>${right}</div>
  </div>`;
}

export function splitItemsInHalf<Item>(items: Item[]): [Item[], Item[]] {
  const middleIndex = Math.ceil(items.length / 2);
  return [items.slice(0, middleIndex), items.slice(middleIndex)];
}

export function renderHeadings(labelHeadings: string[], cellHeadings: string[]): Html {
  return html`<thead>
    <tr>
      ${labelHeadings.map((heading) => html`<th>${heading}</th>`)}
      ${cellHeadings.map((heading) => html`<th class="figure">${heading}</th>`)}
    </tr>
  </thead>`;
}

export function renderFigureCells(cells: string[]): HtmlContent {
  return cells.map((cell) => html`<td class="figure">${cell}</td>`);
}

export function renderTable({ labelHeading, cellHeadings }: Table, rows: TableRow[]): Html {
  return html`<table class="ruled">
    ${renderHeadings([labelHeading], cellHeadings)}
    ${rows.map(
      ({ label, detail, cells }) =>
        html`<tr>
          <td>${label} <span class="detail">${detail}</span></td>
          ${renderFigureCells(cells)}
        </tr>`,
    )}
  </table>`;
}
