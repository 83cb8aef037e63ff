import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { formatElapsedTime } from '../../../lib/dates';
import { useNow } from '../../../stores/clockStore';
import { spacing } from '../../../theme/metrics';
import Column from '../../ui/Column';
import ListRow from '../../ui/ListRow';
import Row from '../../ui/Row';
import { TODO_DESCRIBERS } from './todoDescriptions';

export function getTodoKey({ kind, recordId }) {
  return `${kind}:${recordId}`;
}

export default function TodoRow({ todo }) {
  const navigation = useNavigation();
  const age = formatElapsedTime(todo.waitingSince, useNow());
  const describeTodo = TODO_DESCRIBERS[todo.kind];
  const { action, routeName, params, ...rowProps } = describeTodo(todo, age);
  // The action is beside the tappable row, because a screen reader skips a button inside another.
  return (
    <Row style={action && styles.rowWithAction}>
      <Column fill>
        <ListRow
          trailing={action ? null : undefined}
          onPress={() => navigation.navigate(routeName, params)}
          {...rowProps}
        />
      </Column>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  rowWithAction: { gap: 0, paddingRight: spacing.card },
});
