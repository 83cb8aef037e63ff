import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useCenter } from '../../../api/dashboards/home';
import { useNextInvoice } from '../../../api/usage/usage';
import { formatMoney, isPositiveAmount } from '../../../lib/money';
import { spacing } from '../../../theme/metrics';
import Caption from '../../ui/Caption';
import Card from '../../ui/Card';
import CellRow from '../../ui/CellRow';
import Column from '../../ui/Column';
import Icon from '../../ui/Icon';
import Row from '../../ui/Row';
import Text from '../../ui/Text';
import Touchable from '../../ui/Touchable';
import NextInvoiceSheet from '../../usage/NextInvoiceSheet';

/** The next invoice so far, which opens its lines, and the company's credit if it has any. */
export default function StatementFigures({ credit }) {
  const navigation = useNavigation();
  const { currency } = useCenter();
  const chargesQuery = useNextInvoice();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const total = chargesQuery.data?.total;
  return (
    <Card>
      <CellRow minWidth="minRowText">
        <Touchable onPress={() => setIsSheetOpen(true)}>
          <Row justify="space-between">
            <Text variant="heading">
              {total ? formatMoney(total, currency) : '–'}
            </Text>
            <Icon icon={ChevronRight} />
          </Row>
          <Caption style={styles.label}>Next invoice so far</Caption>
        </Touchable>
        {isPositiveAmount(credit) && (
          <Column accessible>
            <Text variant="heading" color="success">
              {formatMoney(credit, currency)}
            </Text>
            <Caption style={styles.label}>Unused credit</Caption>
          </Column>
        )}
      </CellRow>
      {isSheetOpen && (
        <NextInvoiceSheet
          chargesQuery={chargesQuery}
          onOpenUsage={params => navigation.navigate('UsageEntries', params)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ label: { marginTop: spacing.xxs } });
