import { useCenter } from '../../../api/dashboards/home';
import { formatCount } from '../../../lib/text';
import { sizes } from '../../../theme/metrics';
import QueryList from '../../layout/QueryList';
import Amount from '../../ui/Amount';
import Caption from '../../ui/Caption';
import Card from '../../ui/Card';
import Column from '../../ui/Column';
import EmptyState from '../../ui/EmptyState';
import Row from '../../ui/Row';
import Skeleton from '../../ui/Skeleton';
import Text from '../../ui/Text';

/** A figure, above the rows that add up to it. `page` is one of LEDGER_PAGES. */
export default function LedgerList({ page, query }) {
  const { currency } = useCenter();
  const { totalLabel, caption, icon, emptyTitle, renderItem } = page;
  const totalCard = query.data?.items.length > 0 && (
    <Card accessible>
      <Column gap="xxs">
        <Row justify="space-between" wrap>
          <Text variant="section" color="textMuted">
            {totalLabel}
          </Text>
          <Caption>
            {formatCount(query.data.itemCount, 'entry', 'entries')}
          </Caption>
        </Row>
        <Amount amount={query.data.total} currency={currency} />
        <Caption>{caption}</Caption>
      </Column>
    </Card>
  );
  return (
    <QueryList
      query={query}
      header={totalCard}
      renderItem={renderItem}
      emptyState={
        <EmptyState icon={icon} title={emptyTitle} message={caption} />
      }
      skeleton={<Skeleton blockHeights={[sizes.ringOuter]} rowCount={3} />}
    />
  );
}
