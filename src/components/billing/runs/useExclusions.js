import { useState } from 'react';

/** Holds the members whom staff leave out of each month's billing run, and returns those of `month`. */
export function useExclusions(month) {
  const [memberIdsByMonth, setMemberIdsByMonth] = useState({});
  const memberIds = memberIdsByMonth[month] ?? [];
  const hasMember = member => memberIds.includes(member.id);

  function toggleMember(member) {
    const nextIds = hasMember(member)
      ? memberIds.filter(id => id !== member.id)
      : [...memberIds, member.id];
    setMemberIdsByMonth({ ...memberIdsByMonth, [month]: nextIds });
  }

  return { memberIds, hasMember, toggleMember };
}
