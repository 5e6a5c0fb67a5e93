import type { Printer } from '../../../services/Services';
import type { Report } from '../model/report';
import { html } from './html';
import { renderAssumptions } from './renderAssumptions';
import { renderFirstPage } from './renderFirstPage';
import { renderRepayment } from './renderRepayment';
import { renderFundsFlow, renderSchedule } from './renderSchedule';
import { PAGE_RULE, STYLESHEET } from './stylesheet';

/** A self-contained A4 document. Its content security policy forbids every script and request. */
export function renderReportHtml(report: Report, marginSource: Printer['marginSource']): string {
  const styleElement = { markup: `<style>${marginSource === 'CSS' ? PAGE_RULE : ''}${STYLESHEET}</style>` };
  return html`<!doctype html>
    <html lang="en-SG">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${report.title}</title>
        ${styleElement}
      </head>
      <body>
        ${renderFirstPage(report)} ${renderAssumptions(report)} ${renderSchedule(report)}
        ${renderFundsFlow(report)} ${report.instalments && renderRepayment(report.instalments)}
      </body>
    </html>`.markup;
}
