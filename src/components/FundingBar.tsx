import { StackedBar } from '../ui/StackedBar';
import { listFundingSegments, type Funding } from './funding';

export function FundingBar({ funding }: { funding: Funding }) {
  return <StackedBar segments={listFundingSegments(funding)} />;
}
