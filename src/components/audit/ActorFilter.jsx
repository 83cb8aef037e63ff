import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useAuditActors } from '../../api/audit/deskAuditEvents';
import { getFirstName } from '../../lib/text';
import HeaderAction from '../layout/HeaderAction';
import QueryFallback from '../layout/QueryFallback';
import BottomSheet from '../ui/BottomSheet';
import Button from '../ui/Button';
import OptionRow from '../ui/OptionRow';
import RowGroup from '../ui/RowGroup';
import Skeleton from '../ui/Skeleton';

const ALL_STAFF_LABEL = 'All staff';

/** The header's choice of whose events to list. `actor` is a member summary, or null for all staff. */
export default function ActorFilter({ actor, onChange }) {
  const [isOpen, setIsOpen] = useState(false);

  function selectActor(selectedActor) {
    setIsOpen(false);
    onChange(selectedActor);
  }

  return (
    <>
      <HeaderAction>
        <Button
          title={actor ? getFirstName(actor.name) : ALL_STAFF_LABEL}
          aria-label={`Activity of: ${actor?.name ?? ALL_STAFF_LABEL}`}
          variant="text"
          icon={Users}
          compact
          onPress={() => setIsOpen(true)}
        />
      </HeaderAction>
      <BottomSheet
        title="Activity of"
        visible={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <ActorOptions selectedActor={actor} onSelect={selectActor} />
      </BottomSheet>
    </>
  );
}

function ActorOptions({ selectedActor, onSelect }) {
  const actorsQuery = useAuditActors();
  if (!actorsQuery.data)
    return (
      <QueryFallback query={actorsQuery} skeleton={<Skeleton rowCount={3} />} />
    );
  return (
    <RowGroup>
      {[null, ...actorsQuery.data.items].map(actor => (
        <OptionRow
          key={actor?.id ?? ALL_STAFF_LABEL}
          option={{ value: actor?.id, label: actor?.name ?? ALL_STAFF_LABEL }}
          selectedValue={selectedActor?.id}
          onSelect={() => onSelect(actor)}
        />
      ))}
    </RowGroup>
  );
}
