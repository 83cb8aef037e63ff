import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useCenter } from '../../../api/dashboards/home';
import { formatDate } from '../../../lib/dates';
import { isNegativeAmount } from '../../../lib/money';
import { joinDetails } from '../../../lib/text';
import ListRow from '../../ui/ListRow';
import RowGroup from '../../ui/RowGroup';
import SectionLabel from '../../ui/SectionLabel';
import NextInvoiceSheet from '../../usage/NextInvoiceSheet';
import { formatUnits } from './chargeLabels';
import ChargeRow from './ChargeRow';

/** The pending items and overage of the next invoice, and a sheet with the whole of it. Without `billing`, only the pending items. */
export default function NextInvoiceSection({
  company: { id: companyId, pendingItems, nextInvoice },
}) {
  const navigation = useNavigation();
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const hasBilling = nextInvoice !== null;
  const { currency } = useCenter();
  const lines = nextInvoice?.lines ?? [];
  const overageLines = lines.filter(line => line.serviceCode);

  function openItem(item) {
    navigation.navigate('PendingItemEditor', { companyId, itemId: item.id });
  }

  return (
    <>
      <SectionLabel
        title={
          hasBilling
            ? 'Also on the next invoice'
            : 'Charges for the next invoice'
        }
        actionTitle={lines.length > 0 && 'Preview'}
        onAction={() => setIsPreviewOpen(true)}
      />
      <RowGroup>
        {pendingItems.map(item => (
          <ChargeRow
            key={item.id}
            title={item.description}
            subtitle={joinDetails(
              formatUnits(item, currency),
              formatDate(item.createdAt),
              item.creatorName && `Added by ${item.creatorName}`,
            )}
            amount={item.amount}
            currency={currency}
            onPress={
              hasBilling || !isNegativeAmount(item.unitPrice)
                ? () => openItem(item)
                : undefined
            }
          />
        ))}
        {overageLines.map(line => (
          <ChargeRow
            key={`${line.month}:${line.serviceCode}`}
            title={line.description}
            subtitle={formatUnits(line, currency)}
            amount={line.amount}
            currency={currency}
          />
        ))}
        {pendingItems.length + overageLines.length === 0 && (
          <ListRow
            title={hasBilling ? 'Nothing extra so far' : 'None added so far'}
            subtitle={
              hasBilling
                ? 'Charges you add and usage beyond the plan appear here.'
                : 'Charges you add, such as postage, appear here.'
            }
          />
        )}
      </RowGroup>
      {isPreviewOpen && (
        <NextInvoiceSheet
          chargesQuery={{ data: nextInvoice }}
          onOpenUsage={params =>
            navigation.navigate('DeskUsageEntries', { ...params, companyId })
          }
          onClose={() => setIsPreviewOpen(false)}
        />
      )}
    </>
  );
}
