import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useDebtors } from '../../../api/dashboards/deskMoney';
import { useCenter } from '../../../api/dashboards/home';
import DebtorRow from '../../../components/dashboards/money/DebtorRow';
import { DEBT_AGES } from '../../../components/dashboards/money/moneyLabels';
import QueryList from '../../../components/layout/QueryList';
import Screen from '../../../components/layout/Screen';
import EmptyState from '../../../components/ui/EmptyState';
import FilterChips from '../../../components/ui/FilterChips';
import ListTotal from '../../../components/ui/ListTotal';
import { formatMoney } from '../../../lib/money';
import { formatCount } from '../../../lib/text';

const AGE_OPTIONS = [
  { value: null, label: 'All' },
  ...Object.entries(DEBT_AGES).map(([value, { label }]) => ({ value, label })),
];

export default function DebtorsScreen({ route }) {
  const { currency } = useCenter();
  const [age, setAge] = useState(route.params?.age ?? null);
  const debtorsQuery = useDebtors(age);
  const page = debtorsQuery.data;
  return (
    <Screen
      header={
        <FilterChips
          label="Days late"
          options={AGE_OPTIONS}
          value={age}
          onChange={setAge}
        />
      }
    >
      <QueryList
        key={age}
        query={debtorsQuery}
        header={
          page?.itemCount > 0 && (
            <ListTotal
              count={formatCount(page.itemCount, 'company', 'companies')}
              total={formatMoney(page.total, currency)}
              caption={
                age && `Only invoices that are ${DEBT_AGES[age].description}.`
              }
            />
          )
        }
        renderItem={debtor => <DebtorRow debtor={debtor} />}
        emptyState={
          <EmptyState
            icon={CircleCheck}
            tone="success"
            title={
              age
                ? `No invoices ${DEBT_AGES[age].description}`
                : 'Nobody owes anything'
            }
            message={
              age
                ? 'Choose All to see the others.'
                : 'Companies with an unpaid invoice appear here.'
            }
          />
        }
      />
    </Screen>
  );
}
