import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useHasPermission } from '../../../hooks/usePermissions';
import DetailRow from '../../ui/DetailRow';
import ListRow from '../../ui/ListRow';
import NoteBox from '../../ui/NoteBox';
import RowGroup from '../../ui/RowGroup';
import SectionLabel from '../../ui/SectionLabel';

const LABELS_BY_FIELD = {
  billingAddress: 'Billing address',
  billingEmail: 'Billing e-mail',
  taxId: 'Tax ID',
  purchaseOrder: 'Purchase order',
};

export default function CompanyDetailsSection({ company }) {
  const navigation = useNavigation();
  const hasBilling = useHasPermission('billing');
  const filledFields = Object.keys(LABELS_BY_FIELD).filter(
    name => company[name],
  );
  return (
    <>
      <SectionLabel
        title="Billing details"
        actionTitle={hasBilling && 'Edit'}
        aria-label="Edit billing details"
        requiresConnection
        onAction={() =>
          navigation.navigate('EditCompany', { companyId: company.id })
        }
      />
      <RowGroup>
        {filledFields.map(name => (
          <DetailRow
            key={name}
            label={LABELS_BY_FIELD[name]}
            value={company[name]}
          />
        ))}
        {filledFields.length === 0 && (
          <ListRow
            title="None yet"
            subtitle="An address, tax ID and purchase order are printed on new invoices."
          />
        )}
      </RowGroup>
      {company.greeting && (
        <NoteBox
          icon={Phone}
          tone="info"
          label="Phone greeting"
          text={company.greeting}
        />
      )}
      {company.note && (
        <NoteBox icon={StickyNote} label="Staff note" text={company.note} />
      )}
    </>
  );
}
