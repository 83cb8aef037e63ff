import { StyleSheet } from 'react-native';
import { joinDetails } from '../../lib/text';
import { spacing } from '../../theme/metrics';
import Avatar from '../ui/Avatar';
import Badge from '../ui/Badge';
import Card from '../ui/Card';
import Column from '../ui/Column';
import SectionLabel from '../ui/SectionLabel';
import Text from '../ui/Text';
import SkillList from './SkillList';

export default function PublicProfile({ member }) {
  return (
    <>
      <Card style={styles.identity}>
        <Avatar member={member} large />
        <Column gap="xs">
          <Text role="heading" variant="title" align="center">
            {member.name}
          </Text>
          <Text color="textMuted" align="center">
            {joinDetails(member.title, member.company)}
          </Text>
        </Column>
        {member.role === 'staff' && <Badge label="Staff" tone="info" />}
      </Card>
      {member.bio && (
        <>
          <SectionLabel title="About" />
          <Card>
            <Text selectable>{member.bio}</Text>
          </Card>
        </>
      )}
      {member.skills.length > 0 && (
        <>
          <SectionLabel title="Skills" />
          <Card>
            <SkillList skills={member.skills} />
          </Card>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: spacing.lg },
});
