import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { joinDetails } from '../../lib/text';
import { sizes, spacing } from '../../theme/metrics';
import Avatar from '../ui/Avatar';
import Caption from '../ui/Caption';
import Card from '../ui/Card';
import Column from '../ui/Column';
import SectionLabel from '../ui/SectionLabel';
import Text from '../ui/Text';

export default function NewMembers({ members }) {
  return (
    <Column>
      <SectionLabel title="New here" />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        {members.map(member => (
          <NewMemberCard key={member.id} member={member} />
        ))}
      </ScrollView>
    </Column>
  );
}

function NewMemberCard({ member }) {
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const subtitle = member.title ?? member.company;
  return (
    <Card
      padded={false}
      aria-label={`New here: ${joinDetails(member.name, subtitle)}`}
      onPress={() =>
        navigation.navigate('MemberProfile', { memberId: member.id })
      }
      style={[styles.card, { width: sizes.minCell * fontScale }]}
    >
      <Avatar member={member} textVariant="heading" style={styles.avatar} />
      <Text variant="label" align="center" numberOfLines={2}>
        {member.name}
      </Text>
      <Caption align="center" numberOfLines={1}>
        {subtitle}
      </Caption>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Extends to the screen's edges, and below the cards so that their shadows are not clipped.
  scrollView: { marginHorizontal: -spacing.gutter, marginBottom: -spacing.lg },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  card: { paddingHorizontal: spacing.xs, paddingVertical: spacing.card },
  avatar: {
    alignSelf: 'center',
    width: sizes.avatarMedium,
    height: sizes.avatarMedium,
    marginBottom: spacing.md,
  },
});
