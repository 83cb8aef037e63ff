import SearchX from 'lucide-react-native/icons/search-x';
import EmptyState from '../../ui/EmptyState';

export default function NoMatchingCompany() {
  return (
    <EmptyState
      icon={SearchX}
      title="No company found"
      message="Try part of its name, a person's name or an office number."
    />
  );
}
