import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../lib/text';
import { sizes, spacing } from '../../theme/metrics';
import Avatar from '../ui/Avatar';
import Badge from '../ui/Badge';
import Caption from '../ui/Caption';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Text from '../ui/Text';
import SkillList from './SkillList';

const MAX_SHOWN_SKILL_COUNT = 3;

/** Matching skills come first, so that the limit never hides why the member was found. */
function selectShownSkills({ skills, matchingSkills }) {
  const shownSkills = [...new Set([...matchingSkills, ...skills])].slice(
    0,
    MAX_SHOWN_SKILL_COUNT,
  );
  const hiddenCount = skills.length - shownSkills.length;
  return hiddenCount > 0 ? [...shownSkills, `+${hiddenCount}`] : shownSkills;
}

export default memo(function MemberCard({ member }) {
  const navigation = useNavigation();
  return (
    <Card
      onPress={() =>
        navigation.navigate('MemberProfile', { memberId: member.id })
      }
      style={styles.card}
    >
      <Row gap="md">
        <Avatar member={member} />
        <Column fill>
          <Row wrap style={styles.nameRow}>
            <Text variant="rowTitle">{member.name}</Text>
            {member.role === 'staff' && <Badge label="Staff" tone="info" />}
          </Row>
          <Caption numberOfLines={2}>
            {joinDetails(member.title, member.company)}
          </Caption>
        </Column>
        <Icon icon={ChevronRight} />
      </Row>
      {member.skills.length > 0 && (
        <View style={styles.skills}>
          <SkillList
            skills={selectShownSkills(member)}
            highlightedSkills={member.matchingSkills}
          />
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  nameRow: { rowGap: 0 },
  skills: { marginLeft: sizes.avatar + spacing.md },
});
