import { fireEvent, screen } from '@testing-library/react-native';
import { buildProfile } from '../../../test/buildProfile';
import { createFakeServices } from '../../../test/createFakeServices';
import { advanceTime, startApp } from '../../../test/renderApp';
import { SAMPLE_PREPARED_BY } from '../../../test/samplePreparedBy';
import { enterValue, pressButton } from '../../../test/userActions';
import { BUILT_IN_RULE_SET, DEFAULT_PLAN_INPUT } from '../../domain';
import { PRINT_TIMEOUT_MS } from './printReport';

const HOUR_MS = 60 * 60 * 1000;

function createServices(storedData = {}) {
  const profile = buildProfile({ name: 'Client A' });
  return createFakeServices({
    profiles: [profile],
    draft: { profileId: profile.id, input: DEFAULT_PLAN_INPUT },
    ...storedData,
  });
}

async function openReport(services = createServices()) {
  await startApp(services);
  await pressButton('Report');
  return services;
}

async function openReportWithFault(fault, operation) {
  const services = createServices();
  services.faults[fault](operation);
  return openReport(services);
}

/** The visible text of the last shared file. */
function getSharedText({ sharing }) {
  return sharing.calls
    .at(-1)
    .text.replace(/<\/?span[^>]*>/g, '')
    .replace(/(<[^>]+>|\s)+/g, ' ');
}

function listFileUris({ files }) {
  return [...files.filesByUri.keys()];
}

function getButton(name) {
  return screen.getByRole('button', { name });
}

/** The list mounts its later sections only after a native layout, which Jest does not perform. */
async function layOutPreview() {
  const preview = screen.getByLabelText('Report preview');
  fireEvent(preview, 'layout', { nativeEvent: { layout: { width: 390, height: 700 } } });
  fireEvent(preview, 'contentSizeChange', 390, 1_400);
  for (let batchIndex = 0; batchIndex < 6; batchIndex += 1) await advanceTime(100);
}

describe('the preview', () => {
  it('opens on the answer, the rule date and the disclaimer', async () => {
    await openReport();

    expect(screen.getByRole('group', { name: 'Highest affordable price' })).toHaveTextContent(/S\$1,075,000/);
    expect(screen.getByText('Prepared 10 Jan 2027 Rules from 1 Jan 2027')).toBeOnTheScreen();
    expect(screen.getByText(/^These figures are estimates/)).toBeOnTheScreen();
  });

  it('goes on to the inputs, the schedule, the funds flow and the repayments', async () => {
    await openReport();

    await layOutPreview();

    expect(screen.getByRole('group', { name: 'Cash on hand' })).toHaveTextContent(/S\$150,000/);
    expect(screen.getByText('S$903,500')).toBeOnTheScreen();
    expect(screen.getByLabelText('Balance, Cash 21,900, CPF 0')).toBeOnTheScreen();
    expect(screen.getByLabelText('25, Principal 40,261, Interest 569, Balance 0')).toBeOnTheScreen();
  });

  it('closes to the Planner', async () => {
    await openReport();

    await pressButton('Close');

    expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
    expect(getButton('Report')).toBeOnTheScreen();
  });
});

describe('Share', () => {
  it('opens the share sheet with a PDF of the inputs, summary, schedule and rule date', async () => {
    const services = await openReport();

    await pressButton('Share');

    const text = getSharedText(services);
    expect(services.sharing.calls).toMatchObject([{ fileType: 'PDF' }]);
    expect(text).toContain('Monthly income S$10,000');
    expect(text).toContain('Max loan S$750,000');
    expect(text).toContain('Completion Day 98 903,500 53,500 100,000 750,000');
    expect(text).toContain('Rules from 1 Jan 2027');
  });

  it('names the file after the profile and the date', async () => {
    const services = await openReport();

    await pressButton('Share');

    expect(services.sharing.calls[0].uri).toMatch(/\/reports\/Client-A-2027-01-10-\d{4}\.pdf$/);
  });

  it('reports the changes of a draft that was never saved', async () => {
    const services = createFakeServices();
    await startApp(services);
    await enterValue('Monthly income', '8000');
    await pressButton('Report');

    await pressButton('Share');

    expect(getSharedText(services)).toContain('Monthly income S$8,000');
  });

  it('prints the Prepared by details', async () => {
    const services = await openReport(createServices({ preparedBy: SAMPLE_PREPARED_BY }));

    await pressButton('Share');

    expect(getSharedText(services)).toContain('Prepared by Agent A Example Realty CEA no. R000000A');
  });

  it('prints an edited rule beside its built-in value', async () => {
    const services = await openReport(createServices({ ruleSet: { ...BUILT_IN_RULE_SET, tdsrCap: 0.6 } }));

    await pressButton('Share');

    expect(getSharedText(services)).toMatch(/Rules from 1 Jan 2027 · edited.*TDSR cap 60% built-in: 55%/);
  });

  it('opens one share sheet on a double tap', async () => {
    const services = await openReportWithFault('hang', 'share');

    fireEvent.press(getButton('Share'));
    await pressButton('Share');

    expect(services.sharing.calls).toHaveLength(1);
  });

  it('says when the share sheet fails', async () => {
    await openReportWithFault('fail', 'share');

    await pressButton('Share');

    expect(screen.getByText(/^The share sheet didn’t open/)).toBeOnTheScreen();
  });

  it('shares the same file again after a failure', async () => {
    const services = await openReportWithFault('fail', 'share');
    await pressButton('Share');
    services.faults.clear('share');

    await pressButton('Share');

    expect(services.sharing.calls).toHaveLength(2);
    expect(services.printer.calls).toHaveLength(1);
  });
});

describe('Email', () => {
  it('opens a draft with the PDF attached', async () => {
    const services = await openReport();

    await pressButton('Email');

    expect(services.mail.calls).toMatchObject([
      { subject: 'Property purchase plan: Client A', attachmentText: services.printer.calls[0].html },
    ]);
  });

  it('is disabled, with a hint, on a phone without a mail account', async () => {
    const services = createServices();
    services.mail.hasAccount = false;

    await openReport(services);

    expect(getButton('Email')).toBeDisabled();
    expect(screen.getByText('No mail account is set up. Use Share instead.')).toBeOnTheScreen();
  });

  it('keeps the file and says so when the draft is cancelled', async () => {
    const services = await openReport();
    services.mail.result = 'CANCELLED';

    await pressButton('Email');

    expect(screen.getByText('Email cancelled. Your PDF is still here.')).toBeOnTheScreen();
    expect(listFileUris(services)).toEqual([services.mail.calls[0].attachmentUri]);
  });

  it('suggests Share when the draft fails to open', async () => {
    await openReportWithFault('fail', 'mail');

    await pressButton('Email');

    expect(screen.getByText('The email didn’t open. Try again, or use Share.')).toBeOnTheScreen();
  });

  it('opens one draft on a double tap', async () => {
    const services = await openReportWithFault('hang', 'mail');

    fireEvent.press(getButton('Email'));
    await pressButton('Email');

    expect(services.mail.calls).toHaveLength(1);
  });
});

describe('making the PDF', () => {
  it('offers no Share until the PDF is ready', async () => {
    await openReportWithFault('hang', 'print');

    expect(getButton('Making the PDF…')).toBeBusy();
    expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
  });

  it.each(['print', 'moveFile'])(
    'shows an error and Retry, and leaves no file, when %s fails',
    async (operation) => {
      const services = await openReportWithFault('fail', operation);

      expect(screen.getByText(/^The PDF couldn’t be made/)).toBeOnTheScreen();
      expect(getButton('Retry')).toBeOnTheScreen();
      expect(listFileUris(services)).toEqual([]);
    },
  );

  it('times out into Retry', async () => {
    await openReportWithFault('hang', 'print');

    await advanceTime(PRINT_TIMEOUT_MS);

    expect(screen.getByText(/^The PDF is taking too long/)).toBeOnTheScreen();
    expect(getButton('Retry')).toBeOnTheScreen();
  });

  it('offers Share after a Retry that succeeds', async () => {
    const services = await openReportWithFault('fail', 'print');
    services.faults.clear('print');

    await pressButton('Retry');

    expect(getButton('Share')).toBeEnabled();
  });

  it('shows no error after the Report has closed', async () => {
    await openReportWithFault('hang', 'print');
    await pressButton('Close');

    await advanceTime(PRINT_TIMEOUT_MS);

    expect(screen.queryByText(/^The PDF is taking too long/)).toBeNull();
  });
});

describe('an earlier report', () => {
  it('is deleted at the next launch once it is an hour old', async () => {
    const services = createServices();
    services.files.addFile('reports', 'earlier.pdf', '');
    services.clock.advanceByMs(HOUR_MS);

    await startApp(services);

    expect(listFileUris(services)).toEqual([]);
  });

  it.each([
    ['is kept by the next report within an hour', HOUR_MS - 1, true],
    ['is deleted by the next report after an hour', HOUR_MS, false],
  ])('%s', async (_name, ageMs, expectedToExist) => {
    const services = createServices();
    await startApp(services);
    const uri = services.files.addFile('reports', 'earlier.pdf', '');
    services.clock.advanceByMs(ageMs);

    await pressButton('Report');

    expect(services.files.filesByUri.has(uri)).toBe(expectedToExist);
  });
});
