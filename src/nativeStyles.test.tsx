import { screen } from '@testing-library/react-native';
import { execFileSync } from 'node:child_process';
import { Platform } from 'react-native';
import { colorScheme, getWarnings, registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { buildProfile } from '../test/buildProfile';
import { renderApp } from '../test/renderApp';
import { openKeypad, openTab, pressButton } from '../test/userActions';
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

async function visitScreens() {
  for (const title of ['Property', 'Loan', 'Funds', 'Costs']) await pressButton(title);
  await openKeypad('Price');
  await pressButton('Done');
  await pressButton(/^Max loan/);
  await pressButton('Close');
  for (const name of ['Schedule', 'Profiles', 'Settings', 'Planner']) await openTab(name);
  await pressButton('Report');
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
    await renderApp({ profiles: [buildProfile()] });

    await visitScreens();

    expect([...getWarnings()]).toEqual([]);
  });
});
