import { removeLogEntry } from '../../../stores/mailLogStore';
import DiscardPrompt from '../../layout/DiscardPrompt';
import {
  describeEntry,
  describeFailure,
  describeItems,
  hasDetails,
} from './logEntries';

/** Asks before Log mail is left with a failed entry, or with a draft that has no recipient yet. */
export default function UnloggedMailPrompt({ mailLog: { draft, entries } }) {
  const failedEntries = entries.filter(entry => entry.status === 'failed');
  const lines = failedEntries.map(
    entry => `${describeFailure(entry)}: ${describeEntry(entry)}.`,
  );
  if (hasDetails(draft))
    lines.push(
      `You haven't tapped a recipient for the ${describeItems(draft)}.`,
    );
  return (
    <DiscardPrompt
      hasUnsavedInput={lines.length > 0}
      title="Leave without logging?"
      message={lines.join('\n')}
      onDiscard={() => failedEntries.forEach(removeLogEntry)}
    />
  );
}
