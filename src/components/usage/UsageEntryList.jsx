import { useScreenTitle } from '../../hooks/useScreenTitle';
import { formatMonthAndYear, formatMonthName } from '../../lib/dates';
import QueryList from '../layout/QueryList';
import EmptyState from '../ui/EmptyState';
import ServiceCard from './ServiceCard';
import { SERVICES } from './services';
import UsageEntryRow from './UsageEntryRow';

/** The entries of one service in `month`, under that service's card once `usage` has loaded. */
export default function UsageEntryList({
  query,
  usage,
  month,
  serviceCode,
  title,
  onDelete,
}) {
  const { name, icon } = SERVICES[serviceCode];
  useScreenTitle(formatMonthAndYear(month));
  return (
    <QueryList
      query={query}
      header={usage && <ServiceCard usage={usage} serviceCode={serviceCode} />}
      getSectionTitle={() => title}
      renderItem={entry => <UsageEntryRow entry={entry} onDelete={onDelete} />}
      emptyState={
        <EmptyState
          icon={icon}
          title={`No ${name.toLowerCase()} in ${formatMonthName(month)}`}
          message="Everything that counts toward this allowance is listed here."
        />
      }
    />
  );
}
