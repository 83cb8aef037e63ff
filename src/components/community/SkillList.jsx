import { View } from 'react-native';
import { createStyleHook } from '../../theme';
import { radii, spacing } from '../../theme/metrics';
import Row from '../ui/Row';
import Text from '../ui/Text';

export default function SkillList({ skills }) {
  const styles = useStyles();
  return (
    <Row gap="label" wrap>
      {skills.map((skill, index) => (
        <View key={index} style={styles.chip}>
          <Text variant="caption" weight="semibold" color="primary">
            {skill}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  chip: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.primaryContainer,
  },
}));
