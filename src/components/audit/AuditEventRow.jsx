import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useCenter, useCurrentMember } from '../../api/dashboards/home';
import { useToday } from '../../hooks/useCenterTime';
import { isPermitted } from '../../hooks/usePermissions';
import { formatDayAndTime, formatTime } from '../../lib/dates';
import { formatMoney } from '../../lib/money';
import { joinDetails } from '../../lib/text';
import { spacing } from '../../theme/metrics';
import { useInvoiceDateFormat } from '../billing/invoices/useInvoiceDateFormat';
import Avatar from '../ui/Avatar';
import Caption from '../ui/Caption';
import Column from '../ui/Column';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import { describeEvent } from './auditSentences';

/** Gives each invoice or credit note number in `text` a non-breaking hyphen. */
function preventNumberWrap(text) {
  return text.replace(/\b(INV|CN)-(?=\d)/g, '$1\u2011');
}

function isLinkTo(link, record) {
  return Object.entries(record).some(
    ([name, id]) => link.params?.[name] === id,
  );
}

/** `record` is the `{ invoiceId }` or `{ companyId }` whose history is shown, which the row does not open again. */
export default function AuditEventRow({
  event,
  record = {},
  showsDay = false,
}) {
  const navigation = useNavigation();
  const viewer = useCurrentMember();
  const today = useToday();
  const { currency } = useCenter();
  const { text, name, suffix, details, link } = describeEvent(event, {
    money: amount => formatMoney(amount, currency),
    date: useInvoiceDateFormat(),
  });
  const canOpen = link && isPermitted(link, viewer) && !isLinkTo(link, record);
  const time = showsDay
    ? formatDayAndTime(event.occurredAt, today)
    : formatTime(event.occurredAt);
  const content = (
    <>
      <Avatar member={event.actor} />
      <Column fill gap="xxs">
        <Text>
          <Text weight="bold">{event.actor.name}</Text>
          {` ${preventNumberWrap(text)}`}
          {name && (
            <Text weight="bold" color={canOpen ? 'primary' : 'text'}>
              {` ${preventNumberWrap(name)}`}
            </Text>
          )}
          {suffix}
        </Text>
        <Caption>{preventNumberWrap(joinDetails(time, ...details))}</Caption>
      </Column>
    </>
  );

  if (!canOpen)
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  return (
    <Touchable
      style={styles.row}
      onPress={() => navigation.navigate(link.routeName, link.params)}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.md,
  },
});
