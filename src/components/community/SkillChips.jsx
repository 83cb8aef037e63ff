import { formatCount } from '../../lib/text';
import { useIsOnline } from '../../stores/connectivityStore';
import Chip from '../ui/Chip';
import ChipRow from '../ui/ChipRow';

/** `value` is the name of the selected skill. A tap on that one clears it, offline too. */
export default function SkillChips({ skills, value, onChange }) {
  const isOnline = useIsOnline();
  return (
    <ChipRow role="group" aria-label="Most common skills">
      {skills.map(({ name, memberCount }) => {
        const isSelected = name === value;
        return (
          <Chip
            key={name}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={`${name}, ${formatCount(memberCount, 'member')}`}
            title={`${name} ${memberCount}`}
            isSelected={isSelected}
            disabled={!isOnline && !isSelected}
            onPress={() => onChange(isSelected ? null : name)}
          />
        );
      })}
    </ChipRow>
  );
}
