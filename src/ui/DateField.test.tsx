import { render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createFakeServices } from '../../test/createFakeServices';
import { pickDate, pressButton, pressByRole } from '../../test/userActions';
import { ServicesContext } from '../services/ServicesContext';
import { DateField } from './DateField';
import { KeypadProvider } from './keypad/KeypadProvider';
import { OverlayProvider } from './overlay/OverlayProvider';

function renderDateField(props = {}) {
  const onChange = jest.fn();
  render(
    <ServicesContext value={createFakeServices()}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeypadProvider>
            <OverlayProvider>
              <DateField label="Date" value="2027-01-10" onChange={onChange} {...props} />
            </OverlayProvider>
          </KeypadProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>,
  );
  return onChange;
}

async function openMonth(year, monthName) {
  await pressButton(/^Date, /);
  await pressByRole('radio', year);
  await pressByRole('radio', monthName);
}

describe('DateField', () => {
  it('returns an ISO date after a year, a month and a day', async () => {
    const onChange = renderDateField();

    await pickDate('Date', '29 Feb 2024');

    expect(onChange.mock.calls).toEqual([['2024-02-29']]);
  });

  it('has no 29 February in a common year', async () => {
    renderDateField();

    await openMonth('2023', 'Feb');

    expect(screen.getAllByRole('radio')).toHaveLength(28);
  });

  it('goes back 20 years with one tap', async () => {
    renderDateField();
    await pressButton(/^Date, /);

    await pressButton('Earlier years');

    expect(screen.getByRole('radio', { name: '1991' })).toBeOnTheScreen();
  });

  it('enables only the days from min to max', async () => {
    renderDateField({ min: '2027-01-09', max: '2027-01-11' });

    await openMonth('2027', 'Jan');

    const enabledDays = screen.getAllByRole('radio', { disabled: false });
    expect(enabledDays.map((day) => day.props.accessibilityLabel)).toEqual([
      '9 Jan 2027',
      '10 Jan 2027',
      '11 Jan 2027',
    ]);
  });

  it('changes nothing when cancelled', async () => {
    const onChange = renderDateField();
    await openMonth('2020', 'Mar');

    await pressButton('Cancel');

    expect(onChange).not.toHaveBeenCalled();
  });
});
