import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { memo } from 'react';
import { joinDetails } from '../../lib/text';
import { createStyleHook } from '../../theme';
import { spacing } from '../../theme/metrics';
import Badge from '../ui/Badge';
import Caption from '../ui/Caption';
import Column from '../ui/Column';
import IconButton from '../ui/IconButton';
import MemberRow from '../ui/MemberRow';
import Row from '../ui/Row';

const MAX_SHOWN_SKILL_COUNT = 3;

/** Matching skills come first, so that the limit never hides why the member was found. */
function formatSkills({ skills, matchingSkills }) {
  const shownSkills = [...new Set([...matchingSkills, ...skills])].slice(
    0,
    MAX_SHOWN_SKILL_COUNT,
  );
  const hiddenCount = skills.length - shownSkills.length;
  return joinDetails(...shownSkills, hiddenCount > 0 && `+${hiddenCount}`);
}

/** The two buttons are siblings, because VoiceOver cannot reach a button inside another. */
export default memo(function DirectoryRow({ member, isCurrentMember }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const params = { memberId: member.id };
  return (
    <Row style={styles.row}>
      <Column fill>
        <MemberRow
          member={member}
          subtitle={joinDetails(member.title, member.company)}
          trailing={null}
          onPress={() => navigation.navigate('MemberProfile', params)}
        >
          {member.skills.length > 0 && (
            <Caption color="primary" numberOfLines={2}>
              {formatSkills(member)}
            </Caption>
          )}
          {member.role === 'staff' && (
            <Row style={styles.badge}>
              <Badge label="Staff" tone="info" />
            </Row>
          )}
        </MemberRow>
      </Column>
      {isCurrentMember ? (
        <Column>
          <Badge label="You" tone="neutral" />
        </Column>
      ) : (
        <IconButton
          icon={MessageCircle}
          label={`Message ${member.name}`}
          color="primary"
          requiresConnection
          onPress={() => navigation.navigate('Chat', params)}
          style={styles.messageButton}
        />
      )}
    </Row>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  row: { gap: 0, paddingRight: spacing.card },
  badge: { marginTop: spacing.xs },
  messageButton: { backgroundColor: colors.primaryContainer },
}));
