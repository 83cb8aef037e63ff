import { Fragment, useState } from 'react';
import { StyleSheet } from 'react-native';
import { formatTime } from '../../../lib/dates';
import { buildDialUrl } from '../../../lib/phoneNumbers';
import { formatCount } from '../../../lib/text';
import { spacing } from '../../../theme/metrics';
import Button from '../../ui/Button';
import Caption from '../../ui/Caption';
import Column from '../../ui/Column';
import Divider from '../../ui/Divider';
import Row from '../../ui/Row';
import Text from '../../ui/Text';
import DialButton from './DialButton';

const COLLAPSED_ROW_COUNT = 3;

/** Where each of `people`, who are `{ id, name, phone, location }`, is now, and their numbers. */
export default function WhereaboutsList({ people }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const visiblePeople = isExpanded
    ? people
    : people.slice(0, COLLAPSED_ROW_COUNT);
  const hiddenCount = people.length - visiblePeople.length;
  return (
    <>
      {visiblePeople.map(person => (
        <Fragment key={person.id}>
          <Divider inset />
          <PersonRow person={person} />
        </Fragment>
      ))}
      {hiddenCount > 0 && (
        <Button
          title={formatCount(hiddenCount, 'more colleague')}
          variant="text"
          compact
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}

function PersonRow({ person: { name, phone, location } }) {
  const dialUrl = buildDialUrl(phone);
  return (
    <Row style={styles.row}>
      <Column accessible fill>
        <Text variant="rowTitle" numberOfLines={1}>
          {name}
        </Text>
        {location ? (
          <Caption weight="semibold" color="warning">
            In {location.roomName} until {formatTime(location.until)}
          </Caption>
        ) : (
          <Caption>No meeting now</Caption>
        )}
      </Column>
      {dialUrl && (
        <DialButton
          title={phone}
          aria-label={`Call ${name}, ${phone}`}
          variant="text"
          compact
          style={styles.number}
          dialUrl={dialUrl}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.card, paddingVertical: spacing.label },
  number: { maxWidth: '55%', paddingHorizontal: 0 },
});
