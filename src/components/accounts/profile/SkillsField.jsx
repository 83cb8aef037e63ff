import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useFormContext } from 'react-hook-form';
import { useFormField } from '../../../hooks/useFormField';
import { addSkills } from '../../../lib/skills';
import { createStyleHook } from '../../../theme';
import { radii, sizes, spacing } from '../../../theme/metrics';
import Column from '../../ui/Column';
import Icon from '../../ui/Icon';
import IconButton from '../../ui/IconButton';
import Row from '../../ui/Row';
import Text from '../../ui/Text';
import TextField from '../../ui/TextField';
import Touchable from '../../ui/Touchable';

/** Edits the form's `skills` list. `newSkill` holds what is typed and not yet added. */
export default function SkillsField() {
  const styles = useStyles();
  const { getValues, setValue, trigger } = useFormContext();
  const {
    field: { value: skills, onChange },
  } = useFormField('skills', 'Skills', list => list.join(', '));

  async function addTypedSkills() {
    if (!(await trigger('newSkill'))) return;
    onChange(addSkills(skills, getValues('newSkill')));
    setValue('newSkill', '');
  }

  return (
    <Column gap="sm">
      <TextField
        name="newSkill"
        label="Skills"
        optional
        placeholder="Add a skill"
        hint="Members find you by these in Community."
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={addTypedSkills}
        trailing={
          <IconButton
            icon={Plus}
            label="Add skill"
            color="primary"
            onPress={addTypedSkills}
          />
        }
      />
      <Row wrap>
        {skills.map(skill => (
          <Touchable
            key={skill}
            aria-label={`Remove ${skill}`}
            onPress={() => onChange(skills.filter(other => other !== skill))}
            style={styles.chip}
          >
            <Text variant="label" color="primary" style={styles.label}>
              {skill}
            </Text>
            <Icon icon={X} color="primary" size={sizes.iconSmall} />
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.label,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.card,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
  label: { flexShrink: 1 },
}));
