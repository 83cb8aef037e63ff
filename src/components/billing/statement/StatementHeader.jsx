import ServicesLinkCard from '../../usage/ServicesLinkCard';
import BalanceSummaryCard from './BalanceSummaryCard';
import StatementFigures from './StatementFigures';

export default function StatementHeader({ statement }) {
  return (
    <>
      <BalanceSummaryCard summary={statement} />
      <StatementFigures credit={statement.credit} deposit={statement.deposit} />
      <ServicesLinkCard />
    </>
  );
}
