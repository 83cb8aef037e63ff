import BottomSheet from '../../ui/BottomSheet';
import MemberSearch from './MemberSearch';

export default function MemberSheet({ visible, onSelect, onClose }) {
  function selectMember(member) {
    onSelect(member);
    onClose();
  }

  return (
    <BottomSheet
      title="Choose a member"
      tall
      visible={visible}
      onClose={onClose}
    >
      <MemberSearch onSelect={selectMember} />
    </BottomSheet>
  );
}
