import { screen } from '@testing-library/react-native';
import { execFileSync } from 'node:child_process';
import { Platform } from 'react-native';
import { colorScheme, getWarnings, registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { buildProfiles } from '../test/buildProfile';
import { renderApp } from '../test/renderApp';
import { openTab, pressButton, pressByRole } from '../test/userActions';
import { COLORS } from './ui/tokens';

// In every other test a class name yields no style, and the browser uses real CSS. These tests compile the
// classes as Metro does for a phone.
const NATIVE_CSS = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css', '--no-autoprefixer'],
  {
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    encoding: 'utf8',
    stdio: 'pipe',
  },
);

async function pressButtons(...names) {
  for (const name of names) await pressButton(name);
}

async function visitScreens() {
  await pressButtons('Property', 'Loan', 'Funds', 'Costs', /^Price, /, 'Done', 'Save As', 'Cancel');
  await pressButtons(/^Max loan/, 'Close', /^Affordable, /, 'Close', 'Report', 'Close');
  await pressButtons(/^Sale worksheet, /, /^Sale date, /, 'Cancel', 'Back');
  await openTab('Schedule');
  for (const name of ['Funds', 'Instalments']) await pressByRole('tab', name);
  await openTab('Profiles');
  await pressButtons('Compare', 'Back');
  await openTab('Settings');
  await pressButtons(/^Buyer’s stamp duty/, 'Back', /^Prepared by/, 'Back', /^About/);
}

beforeEach(() => {
  setupAllComponents();
  registerCSS(NATIVE_CSS, { inlineRem: 16 });
});

describe('the native styles', () => {
  it.each(['light', 'dark'])('resolve a colour variable in the %s theme', async (theme) => {
    colorScheme.set(theme);
    await renderApp();

    await pressButton(/^BSD/);

    expect(screen.getByLabelText('Buyer’s stamp duty (BSD)')).toHaveStyle({
      backgroundColor: COLORS[theme].surface.toLowerCase(),
    });
  });

  it('use no class that a phone ignores', async () => {
    await renderApp({ profiles: buildProfiles(2) });

    await visitScreens();

    expect([...getWarnings()]).toEqual([]);
  });
});
