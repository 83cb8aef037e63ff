import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useDirectory } from '../../api/community/directory';
import { useCurrentMember } from '../../api/dashboards/home';
import { formatCount } from '../../lib/text';
import QueryFallback from '../layout/QueryFallback';
import QueryList from '../layout/QueryList';
import ScrollContent from '../layout/ScrollContent';
import EmptyState from '../ui/EmptyState';
import DirectoryRow from './DirectoryRow';
import NewMembers from './NewMembers';
import SkillChips from './SkillChips';

function formatListTitle({ data, hasNextPage }) {
  if (data.overview)
    return `Everyone · ${data.overview.memberCount.toLocaleString('en-US')}`;
  const memberCount = data.items.length;
  return hasNextPage
    ? `${memberCount}+ members`
    : formatCount(memberCount, 'member');
}

export default function DirectoryList({ searchText }) {
  const currentMember = useCurrentMember();
  const [chosenSkill, setChosenSkill] = useState(null);
  const overview = useDirectory('').data?.overview;
  const shownSkills = searchText ? [] : (overview?.topSkills ?? []);
  // A skill filters only while its chip is shown, since the chip is the only way to clear it.
  const skill = shownSkills.find(({ name }) => name === chosenSkill)?.name;
  const directoryQuery = useDirectory(searchText, skill);
  const newMembers = directoryQuery.data?.overview?.newMembers ?? [];
  const skillChips = shownSkills.length > 0 && (
    <SkillChips skills={shownSkills} value={skill} onChange={setChosenSkill} />
  );
  const newMemberCards = newMembers.length > 0 && (
    <NewMembers members={newMembers} />
  );

  // Otherwise the previous list would stay, as if it were the result.
  if (directoryQuery.isPlaceholderData && directoryQuery.isPaused) {
    return (
      <ScrollContent>
        {skillChips}
        <EmptyState
          icon={WifiOff}
          tone="warning"
          title="Search needs a connection"
          message="Clear the search to see the members saved on your phone."
        />
      </ScrollContent>
    );
  }
  // QueryList omits its header after a failed first load, which would leave the skill selected.
  if (skill && !directoryQuery.data) {
    return (
      <ScrollContent>
        {skillChips}
        <QueryFallback query={directoryQuery} />
      </ScrollContent>
    );
  }
  return (
    <QueryList
      query={directoryQuery}
      header={
        (skillChips || newMemberCards) && (
          <>
            {skillChips}
            {newMemberCards}
          </>
        )
      }
      getSectionTitle={() => formatListTitle(directoryQuery)}
      renderItem={member => (
        <DirectoryRow
          member={member}
          isCurrentMember={member.id === currentMember.id}
        />
      )}
      emptyState={
        <EmptyState
          icon={SearchX}
          title="No members found"
          message="Try part of a name, a company, a job title or a skill."
        />
      }
    />
  );
}
