import SearchX from 'lucide-react-native/icons/search-x';
import { listBlockingFilters } from '../../../lib/roomSearch';
import EmptyState from '../../ui/EmptyState';

const SUGGESTIONS_BY_FILTER = {
  startTime: 'another start',
  slotCount: 'a shorter length',
  capacity: 'fewer people',
};

/** Suggests only the changes that would find a room. */
export default function NoMatchingRooms({ searchData, filters, onClear }) {
  const suggestions = listBlockingFilters(searchData, filters).map(
    name => SUGGESTIONS_BY_FILTER[name],
  );
  return (
    <EmptyState
      icon={SearchX}
      title="No room matches"
      message={
        suggestions.length > 0
          ? `Try ${suggestions.join(' or ')}.`
          : 'Try another day, or clear the filters.'
      }
      action={{ title: 'Clear filters', onPress: onClear }}
    />
  );
}
