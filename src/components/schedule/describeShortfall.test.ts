import { buildPlan } from '../../../test/buildPlan';
import { describeFirstShortfall } from './describeShortfall';

describe('describeFirstShortfall', () => {
  it('names the top-up that the amount assumes when the entered top-up exceeds the cash', () => {
    const plan = buildPlan({ funds: { cash: 50_000, cpfTopUp: 80_000 } });

    expect(describeFirstShortfall(plan).message).toContain(
      'You need S$78,100 more in cash, with your CPF top-up lowered to S$50,000.',
    );
  });

  it('does not name a top-up that equals the cash', () => {
    const plan = buildPlan({ funds: { cash: 50_000, cpfTopUp: 50_000 } });

    expect(describeFirstShortfall(plan).message).toContain('You need S$78,100 more in cash.');
  });
});
