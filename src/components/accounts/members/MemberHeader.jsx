import Avatar from '../../ui/Avatar';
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
        <Text variant="caption" color="textMuted" selectable>
          {member.email}
        </Text>
      </Column>
    </Row>
  );
}
