import { useCurrentMember } from '../../../api/dashboards/home';
import ServicesLinkCard from '../../usage/ServicesLinkCard';
import BalanceSummaryCard from './BalanceSummaryCard';
import StatementFigures from './StatementFigures';

export default function StatementHeader({ statement }) {
  const { company } = useCurrentMember();
  return (
    <>
      <BalanceSummaryCard
        label={company}
        captionPrefix="Balance"
        summary={statement}
      />
      <StatementFigures credit={statement.credit} deposit={statement.deposit} />
      <ServicesLinkCard />
    </>
  );
}
