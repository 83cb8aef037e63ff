import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { getBilledCompany } from '../../../lib/invoices';
import CompanyBalanceRow from '../../accounts/companies/CompanyBalanceRow';
import AccountBadge from '../../accounts/members/AccountBadge';
import InvoiceRow from '../../billing/invoices/InvoiceRow';
import Button from '../../ui/Button';
import EmptyState from '../../ui/EmptyState';
import Footnote from '../../ui/Footnote';
import MemberRow from '../../ui/MemberRow';
import RowGroup from '../../ui/RowGroup';
import SectionLabel from '../../ui/SectionLabel';

const COLLAPSED_ROW_COUNT = 3;

export default function SearchResults({ results }) {
  const { navigate } = useNavigation();
  if (!Object.values(results).some(hasItems))
    return (
      <EmptyState
        icon={SearchX}
        title="Nothing found"
        message="Try part of a name, or a number."
      />
    );
  return (
    <>
      <ResultSection title="People" page={results.members}>
        {member => (
          <MemberRow
            key={member.id}
            member={member}
            trailing={<AccountBadge member={member} />}
            onPress={() => navigate('DeskMember', { memberId: member.id })}
          />
        )}
      </ResultSection>
      <ResultSection title="Companies" page={results.companies}>
        {company => (
          <CompanyBalanceRow
            key={company.id}
            company={company}
            onPress={() => navigate('DeskCompany', { companyId: company.id })}
          />
        )}
      </ResultSection>
      <ResultSection title="Invoices" page={results.invoices}>
        {invoice => (
          <InvoiceRow
            key={invoice.id}
            invoice={invoice}
            company={getBilledCompany(invoice)}
            onPress={() => navigate('DeskInvoice', { invoiceId: invoice.id })}
          />
        )}
      </ResultSection>
    </>
  );
}

function hasItems(page) {
  return page !== null && page.items.length > 0;
}

/** `children` maps an item of `page` to its row. */
function ResultSection({ title, page, children }) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (!hasItems(page)) return null;
  const { items, nextCursor } = page;
  const visibleItems = isExpanded ? items : items.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <>
      <SectionLabel
        title={`${title} · ${items.length}${nextCursor ? '+' : ''}`}
      />
      <RowGroup>
        {visibleItems.map(children)}
        {visibleItems.length < items.length && (
          <Button
            title={`More ${title.toLowerCase()}`}
            variant="text"
            compact
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowGroup>
      {isExpanded && nextCursor && (
        <Footnote>Keep typing to find the others.</Footnote>
      )}
    </>
  );
}
