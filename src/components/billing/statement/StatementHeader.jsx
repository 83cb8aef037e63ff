import { useNavigation } from '@react-navigation/native';
import { useCenter, useCurrentMember } from '../../../api/dashboards/home';
import { useToday } from '../../../hooks/useCenterTime';
import { joinDetails } from '../../../lib/text';
import ServicesLinkCard from '../../usage/ServicesLinkCard';
import { describeBalanceDue } from './balanceLabels';
import BalanceSummaryCard from './BalanceSummaryCard';
import StatementFigures from './StatementFigures';

export default function StatementHeader({ statement }) {
  const navigation = useNavigation();
  const today = useToday();
  const { acceptsCards, currency } = useCenter();
  const { company } = useCurrentMember();
  const { balance, credit, nextDueInvoiceId, openInvoiceCount } = statement;
  const cardTitle = openInvoiceCount > 1 ? 'Pay oldest' : 'Pay now';

  function openPayment() {
    navigation.navigate(acceptsCards ? 'Payment' : 'InvoiceDetail', {
      invoiceId: nextDueInvoiceId,
    });
  }

  return (
    <>
      <BalanceSummaryCard
        label={company}
        balance={balance}
        caption={joinDetails(
          'Balance',
          openInvoiceCount > 0
            ? describeBalanceDue(statement, currency, today)
            : 'nothing to pay',
        )}
        action={
          openInvoiceCount > 0 && {
            title: acceptsCards ? cardTitle : 'How to pay',
            onPress: openPayment,
          }
        }
      />
      <StatementFigures credit={credit} deposit={statement.deposit} />
      <ServicesLinkCard />
    </>
  );
}
