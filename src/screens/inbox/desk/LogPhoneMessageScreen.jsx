import { useState } from 'react';
import { useLogPhoneMessage } from '../../../api/inbox/deskPhoneMessages';
import MemberLoader from '../../../components/accounts/members/MemberLoader';
import MemberSearch from '../../../components/accounts/members/MemberSearch';
import PhoneMessageForm from '../../../components/inbox/phoneMessages/PhoneMessageForm';
import Screen from '../../../components/layout/Screen';

/** Starts in the member search, unless the route has a `memberId`. */
export default function LogPhoneMessageScreen({ route }) {
  const memberId = route.params?.memberId;
  const logMessage = useLogPhoneMessage();
  const [selectedMember, setSelectedMember] = useState(null);
  if (!memberId && !selectedMember)
    return (
      <Screen>
        <MemberSearch onSelect={setSelectedMember} />
      </Screen>
    );
  return (
    <MemberLoader memberId={memberId}>
      {member => (
        <PhoneMessageForm
          initialMember={member ?? selectedMember}
          saveMutation={logMessage}
        />
      )}
    </MemberLoader>
  );
}
