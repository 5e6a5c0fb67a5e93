import { COLORS } from '../../../ui/tokens';

export const PAGE_MARGIN_PT = 40;

const colors = COLORS.light;

/** For a printer that takes its margins from CSS. An engine without margin boxes omits the page numbers. */
export const PAGE_RULE = `
@page {
  size: A4;
  margin: ${PAGE_MARGIN_PT}pt;
  @bottom-right { content: 'Page ' counter(page) ' of ' counter(pages); font: 7.5pt sans-serif; color: ${colors.secondary}; }
}`;

// Widths are relative and the first page has room to spare, because iOS prints a CSS length larger than Android does.
export const STYLESHEET = `
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
html { -webkit-text-size-adjust: 100%; }
body {
  font: 9pt/1.35 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif;
  font-variant-ligatures: none;
  color: ${colors.primary};
}
@media screen { body { max-width: 515pt; margin: 24pt auto; } }

h1 { font-size: 20pt; line-height: 1.2; letter-spacing: -0.02em; margin: 3pt 0 4pt; }
h2 { font-size: 13pt; letter-spacing: -0.01em; padding-bottom: 5pt; border-bottom: 1.2pt solid ${colors.summary}; }
h3, b { font-size: inherit; font-weight: 600; }
.detail, .note, .label, .disclaimer { font-size: 8pt; font-weight: 400; color: ${colors.secondary}; }
.note { padding-top: 5pt; }
span.detail { display: inline-block; }
td b, th b { margin-right: 2pt; }
.value { font-size: 14pt; font-weight: 700; letter-spacing: -0.02em; white-space: nowrap; }
.value .sign { font-size: 0.75em; font-weight: 500; letter-spacing: 0; color: ${colors.secondary}; }

.unbroken, tr, .grouped tbody { break-inside: avoid; page-break-inside: avoid; }
/* Too tall for a section to follow it. A forced break would leave a nearly empty page after an overflow. */
.first-page { display: flex; flex-direction: column; min-height: 700pt; }
.first-page section { flex: 1; }
section { margin-top: 20pt; }
.columns { display: flex; gap: 22pt; }
.columns > div { flex: 1; min-width: 0; }
.columns > div > h3:first-child { padding-top: 8pt; }
.subsection { padding-top: 12pt; }

.chip {
  display: inline-block; padding: 1pt 6pt; border-radius: 99pt; vertical-align: 0.15em;
  font-size: 7.5pt; font-weight: 700; letter-spacing: 0;
}
.chip.success, .chip.AFFORDABLE { color: ${colors.success}; background: ${colors['success-subtle']}; }
.chip.danger, .chip.NOT_AFFORDABLE { color: ${colors.danger}; background: ${colors['danger-subtle']}; }
.chip.NOT_ELIGIBLE { color: ${colors.warning}; background: ${colors['warning-subtle']}; }
.chip.accent { color: ${colors.accent}; background: ${colors['accent-subtle']}; vertical-align: baseline; }
.fill-cash { background: ${colors.cash}; }
.fill-cpf { background: ${colors.cpf}; }
.fill-loan { background: ${colors.loan}; }
.fill-danger { background: ${colors.danger}; }
.fill-neutral { background: ${colors.neutral}; }

header { display: flex; gap: 20pt; align-items: flex-start; padding-bottom: 16pt; }
header .heading { flex: 1; min-width: 0; }
h1, .prepared-by p { white-space: pre-wrap; overflow-wrap: anywhere; }
.report-label { font-weight: 700; color: ${colors.accent}; }
.subtitle { font-size: 11pt; padding-bottom: 2pt; }
.prepared-by { max-width: 36%; text-align: right; }
.prepared-by p:nth-child(2) { font-size: 10.5pt; font-weight: 700; }

.summary { padding: 18pt 20pt; margin-bottom: 10pt; border-radius: 14pt; color: ${colors['summary-primary']}; background: ${colors.summary}; }
.summary .chip { font-size: 10.5pt; padding: 3pt 11pt; }
.summary .headline { padding-top: 8pt; font-size: 15pt; font-weight: 700; letter-spacing: -0.01em; }
.summary .reasons { padding-top: 2pt; font-size: 10.5pt; }
.summary .figures { margin-top: 14pt; padding-top: 12pt; border-top: 0.75pt solid ${colors['summary-track']}; }
.summary .value { font-size: 20pt; }
.summary .label, .summary .detail, .summary .value .sign { color: ${colors['summary-secondary']}; }
.summary .label, .summary .detail { font-size: 8.5pt; }
.figures { display: flex; gap: 6pt; }
.figures > div { flex: 1; min-width: 0; }
.tiles { margin-top: 6pt; }
.tiles > div { display: flex; flex-direction: column; padding: 9pt 10pt; border-radius: 10pt; background: ${colors.background}; }
.tiles .label { flex: 1; padding-bottom: 2pt; color: ${colors.primary}; }
.tiles .value { font-size: 13pt; }
.tiles .detail { font-size: 7.5pt; }
.first-page td { padding: 4pt 0; font-size: 9.5pt; }
.first-page .bar-cell { width: 58%; padding: 0 8pt; vertical-align: middle; }
.track { border-radius: 2pt; background: ${colors.muted}; }
.track > div { height: 7pt; border-radius: 2pt; }
.disclaimer { margin-top: 10pt; padding-top: 6pt; border-top: 0.5pt solid ${colors.neutral}; }

table { width: 100%; border-collapse: collapse; font-size: inherit; }
th, td { padding: 2pt 0; text-align: left; vertical-align: baseline; font-weight: inherit; }
thead th { padding: 6pt 0 3pt; font-size: 8pt; font-weight: 600; color: ${colors.secondary}; border-bottom: 0.75pt solid ${colors.neutral}; }
td + td, th + th { padding-left: 8pt; }
.figure, .value-text { text-align: right; font-variant-numeric: tabular-nums; white-space: nowrap; }
.value-text, .total td { font-weight: 600; }
.danger td { font-weight: 700; color: ${colors.danger}; }
.ruled td { border-bottom: 0.5pt solid ${colors.border}; }
.ruled .total td { border-bottom: 0; }

.block { display: flex; gap: 18pt; padding: 6pt 0; border-bottom: 0.5pt solid ${colors.border}; }
.block > div:last-child { flex: 1; min-width: 0; }
.block h3 { padding-top: 2pt; }
.inputs > div:first-child { width: 13%; }
.working > div:first-child { width: 32%; }
.working .total td { border-top: 0.5pt solid ${colors.neutral}; }
.working .note { padding-top: 3pt; }

.grouped tbody { border-bottom: 0.5pt solid ${colors.border}; }
.grouped th, .grouped td { padding-left: 6pt; padding-right: 6pt; }
.schedule td { padding-top: 5pt; padding-bottom: 5pt; }
.schedule .remarks td { padding-top: 0; }
.shaded td { font-weight: 600; }
.shaded td, .funds .total td { background: ${colors.background}; }
.short td, .funds .danger td { background: ${colors['danger-subtle']}; }
.short td:first-child { border-left: 2.5pt solid ${colors.danger}; }
.short b, .short .figure:last-child, .warning-text { color: ${colors.danger}; }
.short .figure:last-child { font-weight: 700; }
.warning-text { font-size: 8.5pt; }
.funds tbody th { width: 36%; }

.legend { padding-bottom: 4pt; text-align: right; }
.legend span { display: inline-block; width: 6pt; height: 6pt; margin-left: 8pt; border-radius: 2pt; }
.chart, .axis { display: flex; gap: 2pt; }
.chart > div { flex: 1; height: 80pt; display: flex; flex-direction: column; justify-content: flex-end; gap: 1pt; }
.chart > div > div { border-radius: 1.5pt; }
.axis > div { flex: 1; min-width: 0; padding: 2pt 0 4pt; text-align: center; white-space: nowrap; }
`;
