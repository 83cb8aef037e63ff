import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useCenter } from '../../../api/dashboards/home';
import { useNextInvoice } from '../../../api/usage/usage';
import { formatMoney, isPositiveAmount } from '../../../lib/money';
import FigureCard from '../../ui/FigureCard';
import NextInvoiceSheet from '../../usage/NextInvoiceSheet';

/** The next invoice so far, which opens its lines, and the company's credit if it has any. */
export default function StatementFigures({ credit }) {
  const navigation = useNavigation();
  const { currency } = useCenter();
  const chargesQuery = useNextInvoice();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const total = chargesQuery.data?.total;
  const figures = [
    {
      value: total ? formatMoney(total, currency) : '–',
      label: 'Next invoice so far',
      icon: ChevronRight,
      onPress: () => setIsSheetOpen(true),
    },
    isPositiveAmount(credit) && {
      value: formatMoney(credit, currency),
      label: 'Unused credit',
      color: 'success',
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
