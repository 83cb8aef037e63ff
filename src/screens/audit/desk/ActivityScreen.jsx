import { useState } from 'react';
import { useAuditEvents } from '../../../api/audit/deskAuditEvents';
import ActorFilter from '../../../components/audit/ActorFilter';
import AuditEventList from '../../../components/audit/AuditEventList';
import Screen from '../../../components/layout/Screen';
import FilterChips from '../../../components/ui/FilterChips';

const KIND_OPTIONS = [
  { value: null, label: 'Everything' },
  { value: 'money', label: 'Money' },
  { value: 'people', label: 'People' },
  { value: 'reception', label: 'Reception' },
  { value: 'settings', label: 'Settings' },
];

export default function ActivityScreen() {
  const [kind, setKind] = useState(null);
  const [actor, setActor] = useState(null);
  const [resetCount, setResetCount] = useState(0);
  const eventsQuery = useAuditEvents({ kind, actorId: actor?.id ?? null });
  const noMatchProps = {
    title: 'Nothing like that yet',
    message: 'Try another kind of activity, or someone else.',
    action: { title: 'Show everything', onPress: clearFilters },
  };

  function clearFilters() {
    setKind(null);
    setActor(null);
    setResetCount(resetCount + 1);
  }

  return (
    <Screen
      header={
        <FilterChips
          // A reset scrolls back to the first chip.
          key={resetCount}
          label="Kind of activity"
          options={KIND_OPTIONS}
          value={kind}
          onChange={setKind}
        />
      }
    >
      <ActorFilter actor={actor} onChange={setActor} />
      <AuditEventList
        // Another filter starts at the top.
        key={`${kind}:${actor?.id}`}
        query={eventsQuery}
        emptyStateProps={(kind || actor) && noMatchProps}
      />
    </Screen>
  );
}
