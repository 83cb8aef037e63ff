import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useCenter } from '../../../api/dashboards/home';
import { useNextInvoice } from '../../../api/usage/usage';
import { formatMoney, isPositiveAmount } from '../../../lib/money';
import FigureCard from '../../ui/FigureCard';
import NextInvoiceSheet from '../../usage/NextInvoiceSheet';

/** The next invoice so far, and any credit and deposit. Each opens the rows behind it. */
export default function StatementFigures({ credit, deposit }) {
  const navigation = useNavigation();
  const { currency } = useCenter();
  const chargesQuery = useNextInvoice();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const total = chargesQuery.data?.total;
  const hasCredit = isPositiveAmount(credit);
  const hasDeposit = isPositiveAmount(deposit);
  const figures = [
    {
      value: total ? formatMoney(total, currency) : '–',
      label: 'Next invoice so far',
      icon: hasCredit || hasDeposit ? undefined : ChevronRight,
      onPress: () => setIsSheetOpen(true),
    },
    hasCredit && {
      value: formatMoney(credit, currency),
      label: 'Unused credit',
      color: 'success',
      onPress: () => navigation.navigate('Ledger', { group: 'credit' }),
    },
    hasDeposit && {
      value: formatMoney(deposit, currency),
      label: 'Deposit held',
      onPress: () => navigation.navigate('Ledger', { group: 'deposit' }),
    },
  ];
  return (
    <>
      <FigureCard figures={figures.filter(Boolean)} />
      {isSheetOpen && (
        <NextInvoiceSheet
          chargesQuery={chargesQuery}
          onOpenUsage={params => navigation.navigate('UsageEntries', params)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
