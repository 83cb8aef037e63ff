import Avatar from '../../ui/Avatar';
import Caption from '../../ui/Caption';
import Column from '../../ui/Column';
import Row from '../../ui/Row';
import Text from '../../ui/Text';
import AccountBadge from './AccountBadge';

export default function MemberHeader({ member }) {
  return (
    <Row gap="gutter">
      <Avatar member={member} large />
      <Column fill gap="xxs">
        <Row wrap>
          <Text role="heading" variant="heading">
            {member.name}
          </Text>
          <AccountBadge member={member} />
        </Row>
        <Text>{member.company}</Text>
        <Caption selectable>{member.email}</Caption>
        {member.phone && <Caption selectable>{member.phone}</Caption>}
      </Column>
    </Row>
  );
}
