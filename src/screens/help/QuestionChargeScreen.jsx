import { useInvoice } from '../../api/billing/invoices';
import ChargeCard from '../../components/help/ChargeCard';
import TicketForm from '../../components/help/TicketForm';
import QueryScreen from '../../components/layout/QueryScreen';
import { formatMonthAndYear } from '../../lib/dates';

export default function QuestionChargeScreen({ navigation, route }) {
  const { invoiceId, lineId } = route.params;

  function renderForm({ number, currency, lines }) {
    const line = lines.find(({ id }) => id === lineId);
    return (
      <TicketForm
        lineId={lineId}
        label="Your question"
        hint="Only the staff who handle billing see this."
      >
        <ChargeCard
          line={line}
          invoiceLabel={number}
          currency={currency}
          usageLabel={line.month && formatMonthAndYear(line.month)}
          onOpenUsage={params => navigation.navigate('UsageEntries', params)}
        />
      </TicketForm>
    );
  }

  return <QueryScreen query={useInvoice(invoiceId)}>{renderForm}</QueryScreen>;
}
