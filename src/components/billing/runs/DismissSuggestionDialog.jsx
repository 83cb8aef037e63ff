import { useDismissSuggestion } from '../../../api/billing/deskBillingRuns';
import MutationDialog from '../../ui/MutationDialog';

export default function DismissSuggestionDialog({ suggestion, onClose }) {
  const dismissSuggestion = useDismissSuggestion();
  return (
    <MutationDialog
      title={`Dismiss “${suggestion.description}”?`}
      message={`It leaves this list, and ${suggestion.company.name} isn't charged for it. You can still add a charge on the company's page.`}
      mutation={dismissSuggestion}
      variables={suggestion.key}
      confirmTitle="Dismiss it"
      successMessage="Dismissed"
      onClose={onClose}
    />
  );
}
