import { joinDetails } from '../../lib/text';
import Avatar from './Avatar';
import ListRow from './ListRow';

export default function MemberRow({ member, ...rowProps }) {
  return (
    <ListRow
      leading={<Avatar member={member} />}
      title={member.name}
      subtitle={joinDetails(member.company, member.officeNumber)}
      {...rowProps}
    />
  );
}
