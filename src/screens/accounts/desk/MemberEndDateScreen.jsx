import { useUpdateMember } from '../../../api/accounts/deskMembers';
import EndDateForm from '../../../components/accounts/charges/EndDateForm';
import MemberHeader from '../../../components/accounts/members/MemberHeader';
import MemberLoader from '../../../components/accounts/members/MemberLoader';

export default function MemberEndDateScreen({ route }) {
  const { memberId } = route.params;
  const updateMember = useUpdateMember(memberId);
  return (
    <MemberLoader memberId={memberId}>
      {member => (
        <EndDateForm
          record={member}
          changeKind="memberUpdate"
          mutation={updateMember}
          header={<MemberHeader member={member} />}
          hint="Their plan isn't charged after this day; the company's monthly items go on. They can sign in until you deactivate them."
        />
      )}
    </MemberLoader>
  );
}
