import { ActivityIndicator, View, useWindowDimensions } from 'react-native';
import { joinDetails } from '../../../lib/text';
import { useIsOnline } from '../../../stores/connectivityStore';
import { createStyleHook, useTheme } from '../../../theme';
import { opacities, radii, sizes, spacing } from '../../../theme/metrics';
import Avatar from '../../ui/Avatar';
import Caption from '../../ui/Caption';
import Column from '../../ui/Column';
import Text from '../../ui/Text';
import Touchable from '../../ui/Touchable';
import { describeStandingAction } from '../mail/mailLabels';
import { describeItems } from './logEntries';

// Below this, an avatar would wrap the text, and fewer rows would fit above the keyboard.
const MIN_WIDTH_WITH_AVATAR = 360;

/** `addressee` is the member or company that the item names, and `member` gets the notice. */
export default function RecipientRow({
  addressee,
  member,
  subtitle,
  draft,
  entryStatus,
  onPress,
}) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const note = member.hasLeft
    ? ''
    : joinDetails(
        describeStandingAction(member),
        !member.notificationsEnabled && "Won't be notified",
      );
  const actionTitle = entryStatus === 'failed' ? 'Retry' : 'Log';
  const content = (
    <>
      {width >= MIN_WIDTH_WITH_AVATAR * fontScale && (
        <Avatar
          member={addressee}
          style={[
            addressee !== member && styles.companyAvatar,
            member.hasLeft && styles.faded,
          ]}
        />
      )}
      <Column fill>
        <Text variant="rowTitle" color={member.hasLeft ? 'textMuted' : 'text'}>
          {addressee.name}
        </Text>
        <Caption>{subtitle}</Caption>
        {note !== '' && <Caption color="warning">{note}</Caption>}
      </Column>
    </>
  );
  if (member.hasLeft)
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  return (
    <Touchable
      aria-label={joinDetails(
        `${actionTitle} ${describeItems(draft)} for ${addressee.name}`,
        subtitle,
        note,
      )}
      aria-busy={entryStatus === 'sending'}
      disabled={entryStatus === 'sending'}
      requiresConnection
      fixedRowKey={member.id}
      onPress={onPress}
      style={styles.row}
      disabledStyle={null}
    >
      {content}
      <ActionPill title={actionTitle} isLoading={entryStatus === 'sending'} />
    </Touchable>
  );
}

function ActionPill({ title, isLoading }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  return (
    <View style={[styles.pill, !isOnline && styles.faded]}>
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors.onPrimary} />
      ) : (
        <Text variant="label" weight="bold" color="onPrimary" compact>
          {title}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.xs,
    // Not tappable, so that a double tap at a row's edge cannot reach the next row.
    marginVertical: spacing.label,
  },
  companyAvatar: { borderRadius: radii.input },
  faded: { opacity: opacities.disabled },
  // A fixed size, so that a change of status never rewraps the text.
  pill: {
    width: sizes.thumbnail - spacing.sm,
    height: sizes.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.primary,
  },
}));
