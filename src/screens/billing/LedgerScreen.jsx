import { useState } from 'react';
import { useCompany } from '../../api/accounts/deskCompanies';
import { useLedger } from '../../api/billing/moneyMovements';
import LedgerList from '../../components/billing/ledger/LedgerList';
import { LEDGER_PAGES } from '../../components/billing/ledger/ledgerPages';
import Screen from '../../components/layout/Screen';
import Button from '../../components/ui/Button';
import CellRow from '../../components/ui/CellRow';
import SegmentedControl from '../../components/ui/SegmentedControl';
import { useScreenTitle } from '../../hooks/useScreenTitle';
import { isPositiveAmount } from '../../lib/money';

/** Returns what staff can record on the page of `group`, whose figure is `total`. */
function listActions(group, total) {
  const hasAmount = isPositiveAmount(total);
  if (group === 'payments')
    return [{ title: 'Record payment', kind: 'payment' }];
  if (group === 'credit')
    return hasAmount ? [{ title: 'Refund credit', kind: 'refund' }] : [];
  if (!hasAmount) return [{ title: 'Hold a deposit', kind: 'deposit' }];
  return [
    { title: 'Hold more', kind: 'deposit', variant: 'tonal' },
    { title: 'Release', kind: 'deposit_release' },
  ];
}

/** A company's payments, credit and deposit: the member's own, or on the Desk, those of `companyId`. */
export default function LedgerScreen({ navigation, route }) {
  const { companyId } = route.params;
  const [group, setGroup] = useState(route.params.group);
  const ledgerQuery = useLedger(group, companyId);
  const actions =
    companyId && ledgerQuery.data
      ? listActions(group, ledgerQuery.data.total)
      : [];
  useScreenTitle(useCompany(companyId).data?.name);

  function openForm(kind) {
    if (kind === 'payment') navigation.navigate('RecordPayment', { companyId });
    else navigation.navigate('RecordMovement', { companyId, kind });
  }

  const buttons = actions.map(({ kind, ...buttonProps }) => (
    <Button
      key={kind}
      requiresConnection
      onPress={() => openForm(kind)}
      {...buttonProps}
    />
  ));

  return (
    <Screen
      header={
        <SegmentedControl
          options={LEDGER_PAGES}
          value={group}
          onChange={setGroup}
        />
      }
      footer={buttons.length > 0 && <CellRow>{buttons}</CellRow>}
    >
      <LedgerList
        key={group}
        page={LEDGER_PAGES.find(page => page.value === group)}
        query={ledgerQuery}
      />
    </Screen>
  );
}
