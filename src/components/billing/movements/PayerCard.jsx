import { useState } from 'react';
import { useCompany } from '../../../api/accounts/deskCompanies';
import { useCenter } from '../../../api/dashboards/home';
import CompanyRow from '../../accounts/companies/CompanyRow';
import CompanySearch from '../../accounts/companies/CompanySearch';
import BottomSheet from '../../ui/BottomSheet';
import RowGroup from '../../ui/RowGroup';
import Text from '../../ui/Text';
import { describeDebt } from './movementLabels';

/** The company that pays and what it owes now. A tap chooses another. */
export default function PayerCard({ company, onChange }) {
  const { currency } = useCenter();
  const { balance } = useCompany(company.id).data ?? company;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectCompany(selectedCompany) {
    setIsSheetOpen(false);
    onChange(selectedCompany);
  }

  return (
    <>
      <RowGroup>
        <CompanyRow
          company={company}
          subtitle={balance && describeDebt(balance, currency)}
          trailing={
            <Text variant="caption" weight="semibold" color="primary">
              Change
            </Text>
          }
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      <BottomSheet
        title="Who paid?"
        tall
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        <CompanySearch showsBalances onSelect={selectCompany} />
      </BottomSheet>
    </>
  );
}
