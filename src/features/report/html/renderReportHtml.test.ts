import fc from 'fast-check';
import { planInputArbitrary, PROPERTY_TEST_OPTIONS } from '../../../../test/arbitraries';
import { buildReportSource } from '../../../../test/buildReportSource';
import { SAMPLE_PREPARED_BY } from '../../../../test/samplePreparedBy';
import { buildReport } from '../model/buildReport';
import { renderReportHtml } from './renderReportHtml';

const MARKUP_TEXT = '<img src=x> & "陈/..\\伟"';
const ESCAPED_TEXT = '&lt;img src=x&gt; &amp; &quot;陈/..\\伟&quot;';

function renderSource(source, marginSource = 'CSS') {
  return renderReportHtml(buildReport(source), marginSource);
}

describe('renderReportHtml', () => {
  it('escapes the profile name', () => {
    const markup = renderSource(buildReportSource({}, { profileName: MARKUP_TEXT }));

    expect(markup).toContain(`<h1>${ESCAPED_TEXT}</h1>`);
    expect(markup).not.toContain('<img');
  });

  it('escapes the Prepared by details', () => {
    const markup = renderSource(
      buildReportSource({}, { preparedBy: { ...SAMPLE_PREPARED_BY, agency: MARKUP_TEXT } }),
    );

    expect(markup).toContain(`<p>${ESCAPED_TEXT}</p>`);
  });

  it('refers to no other resource', () => {
    expect(renderSource(buildReportSource())).not.toMatch(/<script|<link|src=|href=|url\(|@import/);
  });

  it('sets the page margins for a printer that takes them from CSS', () => {
    expect(renderSource(buildReportSource(), 'CSS')).toContain('@page');
  });

  it('sets no page margins for a printer that applies its own', () => {
    expect(renderSource(buildReportSource(), 'PRINTER')).not.toContain('@page');
  });

  it('prints no placeholder value, for any input', () => {
    fc.assert(
      fc.property(planInputArbitrary, (input) => {
        expect(renderSource(buildReportSource(input))).not.toMatch(/NaN|Infinity|undefined|null|\[object/);
      }),
      PROPERTY_TEST_OPTIONS,
    );
  });
});
