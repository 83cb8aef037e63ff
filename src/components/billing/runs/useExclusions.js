import { useState } from 'react';

/** Holds the members whom staff leave out of a billing run. */
export function useExclusions() {
  const [memberIds, setMemberIds] = useState([]);

  function toggleMember({ id }) {
    setMemberIds(ids =>
      ids.includes(id) ? ids.filter(otherId => otherId !== id) : [...ids, id],
    );
  }

  return {
    memberIds,
    hasMember: member => memberIds.includes(member.id),
    toggleMember,
  };
}
