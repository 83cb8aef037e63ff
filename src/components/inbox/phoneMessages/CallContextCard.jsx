import Headset from 'lucide-react-native/icons/headset';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { formatDate } from '../../../lib/dates';
import { createStyleHook } from '../../../theme';
import { radii, spacing } from '../../../theme/metrics';
import { useMemberField } from '../../accounts/members/MemberField';
import MemberSheet from '../../accounts/members/MemberSheet';
import Button from '../../ui/Button';
import Caption from '../../ui/Caption';
import Card from '../../ui/Card';
import Column from '../../ui/Column';
import Icon from '../../ui/Icon';
import MemberRow from '../../ui/MemberRow';
import Row from '../../ui/Row';
import Text from '../../ui/Text';
import WhereaboutsList from './WhereaboutsList';

/** The form's `member`, and once `context` has loaded, how to answer for them. */
export default function CallContextCard({ context, isLoading }) {
  const styles = useStyles();
  const { value: member, onChange } = useMemberField().field;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <Card padded={false}>
      <MemberRow
        member={member}
        trailing={
          <Button
            title="Change"
            aria-label="Change member"
            variant="text"
            compact
            style={styles.changeButton}
            onPress={openSheet}
          />
        }
      />
      {isLoading && (
        <Caption style={styles.note}>Loading their instructions…</Caption>
      )}
      {context?.greeting && (
        <View style={[styles.note, styles.greeting]}>
          <Text variant="button" color="primary">
            “{context.greeting}”
          </Text>
        </View>
      )}
      {context?.instructions.text && (
        <Instructions instructions={context.instructions} />
      )}
      {context && (
        <WhereaboutsList
          people={[
            { ...member, phone: context.phone, location: context.location },
            ...context.colleagues,
          ]}
        />
      )}
      <MemberSheet
        visible={isSheetOpen}
        onSelect={onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </Card>
  );
}

function Instructions({ instructions: { text, untilDate } }) {
  const styles = useStyles();
  return (
    <Row align="flex-start" style={styles.note}>
      <Icon icon={Headset} color="text" />
      <Column fill>
        <Text variant="label" weight="regular">
          {text}
        </Text>
        {untilDate && <Caption>Until {formatDate(untilDate)}</Caption>}
      </Column>
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  changeButton: { paddingHorizontal: 0 },
  note: { marginHorizontal: spacing.card, marginBottom: spacing.md },
  greeting: {
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.primaryContainer,
  },
}));
