import { useToday } from '../../../hooks/useCenterTime';
import { formatDate } from '../../../lib/dates';
import { joinDetails } from '../../../lib/text';
import QueryFallback from '../../layout/QueryFallback';
import Footnote from '../../ui/Footnote';
import RowGroup from '../../ui/RowGroup';
import SectionLabel from '../../ui/SectionLabel';
import Skeleton from '../../ui/Skeleton';
import RecipientRow from './RecipientRow';

/** Lists members, then companies, then those who have left. `mailLog` comes from useMailLog. */
export default function RecipientList({ query, isRecent, mailLog, onLog }) {
  const today = useToday();
  if (!query.data)
    return <QueryFallback query={query} skeleton={<Skeleton rowCount={2} />} />;
  const { members, companies } = query.data;
  if (members.length === 0)
    return (
      <Footnote>
        {isRecent
          ? 'Search for the name on the item. Recent recipients will appear here.'
          : 'Nobody found. Try part of a name or company.'}
      </Footnote>
    );

  function renderRow(addressee, member, subtitle) {
    return (
      <RecipientRow
        key={addressee === member ? member.id : `company-${addressee.id}`}
        addressee={addressee}
        member={member}
        subtitle={subtitle}
        draft={mailLog.draft}
        entryStatus={mailLog.findRepeatedEntry(member)?.status}
        onPress={() => onLog(member)}
      />
    );
  }

  return (
    <>
      {isRecent && <SectionLabel title="Recent" />}
      <RowGroup>
        {members
          .filter(member => !member.hasLeft)
          .map(member =>
            renderRow(
              member,
              member,
              joinDetails(member.company, member.officeNumber),
            ),
          )}
        {companies.map(company =>
          renderRow(
            company,
            company.contact,
            `No name on it: goes to ${company.contact.name}`,
          ),
        )}
        {members
          .filter(member => member.hasLeft)
          .map(member =>
            renderRow(member, member, describeDeparture(member, today)),
          )}
      </RowGroup>
    </>
  );
}

function describeDeparture({ company, lastDay }, today) {
  const isPastLastDay = lastDay !== null && lastDay < today;
  return joinDetails(
    isPastLastDay ? `Left on ${formatDate(lastDay)}` : 'Has left',
    company,
  );
}
