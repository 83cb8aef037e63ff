import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useCurrentMember } from '../../../api/dashboards/home';
import { getFirstName } from '../../../lib/text';
import IconHeading from '../../ui/IconHeading';
import MemberRow from '../../ui/MemberRow';
import RowGroup from '../../ui/RowGroup';

function describeContacts(contacts) {
  if (contacts.length === 0) return 'Nobody handles the invoices yet';
  return contacts.length === 1
    ? `${getFirstName(contacts[0].name)} handles the invoices`
    : `${contacts.length} colleagues handle the invoices`;
}

/** Tells a member who is no billing contact where the company's invoices go. */
export default function BillingContactsCard({ contacts }) {
  const { company } = useCurrentMember();
  return (
    <>
      <IconHeading
        icon={ReceiptText}
        title={describeContacts(contacts)}
        message={`What you use is billed to ${company}. To see and pay its invoices, ask reception.`}
      />
      {contacts.length > 0 && (
        <RowGroup>
          {contacts.map(contact => (
            <MemberRow
              key={contact.id}
              member={contact}
              subtitle="Billing contact"
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
