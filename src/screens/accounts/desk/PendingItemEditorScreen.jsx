import Trash from 'lucide-react-native/icons/trash';
import {
  useDeletePendingItem,
  usePendingItem,
  useSavePendingItem,
} from '../../../api/accounts/deskCharges';
import { useCenter } from '../../../api/dashboards/home';
import ItemFields from '../../../components/accounts/charges/ItemFields';
import CompanyHeader from '../../../components/accounts/companies/CompanyHeader';
import CompanyLoader from '../../../components/accounts/companies/CompanyLoader';
import { lineSchema } from '../../../components/billing/invoices/InvoiceLineFields';
import FormScreen from '../../../components/layout/FormScreen';
import QueryScreen from '../../../components/layout/QueryScreen';
import ScreenMenu from '../../../components/layout/ScreenMenu';
import Callout from '../../../components/ui/Callout';
import { useApiForm } from '../../../hooks/useApiForm';
import { useHasPermission } from '../../../hooks/usePermissions';
import { useScreenTitle } from '../../../hooks/useScreenTitle';
import { formatMoney, isNegativeAmount } from '../../../lib/money';
import { buildTextValues } from '../../../lib/validation';

const chargeOnlySchema = lineSchema.refine(
  ({ unitPrice }) => !isNegativeAmount(unitPrice),
  { path: ['unitPrice'], message: 'Only billing staff can give a discount' },
);

/** Edits the item with `itemId`, or creates one. The other parameters are those of a billing run's suggestion. */
export default function PendingItemEditorScreen({ route }) {
  const { companyId, itemId, ...suggestion } = route.params;
  const itemQuery = usePendingItem(companyId, itemId);
  return (
    <CompanyLoader companyId={companyId}>
      {company =>
        itemId ? (
          <QueryScreen query={itemQuery}>
            {item => <PendingItemForm company={company} item={item} />}
          </QueryScreen>
        ) : (
          <PendingItemForm company={company} item={suggestion} />
        )
      }
    </CompanyLoader>
  );
}

function PendingItemForm({ company, item }) {
  const saveItem = useSavePendingItem(company.id, item.id);
  const form = useApiForm({
    schema: useHasPermission('billing') ? lineSchema : chargeOnlySchema,
    defaultValues: buildTextValues(lineSchema, {
      ...item,
      quantity: item.quantity ?? 1,
    }),
    version: item.version,
    onSubmit: submitItem,
  });
  useScreenTitle(item.id && 'Edit charge');

  async function submitItem(values) {
    await saveItem.mutateAsync({
      ...values,
      suggestionKey: item.suggestionKey,
    });
    return `${values.description} ${item.id ? 'saved' : 'added'}`;
  }

  return (
    <FormScreen
      form={form}
      submitTitle={item.id ? 'Save charge' : 'Add to next invoice'}
    >
      <CompanyHeader company={company} />
      <ItemFields placeholder="Postage, catering, lost key" />
      <Callout
        tone="info"
        message="It goes on the next invoice, once. Until then you can change or delete it."
      />
      {item.id && (
        <PendingItemMenu
          item={item}
          disabled={form.isPending}
          onDeleted={() => form.closeScreen()}
        />
      )}
    </FormScreen>
  );
}

function PendingItemMenu({ item, disabled, onDeleted }) {
  const { currency } = useCenter();
  const dialog = {
    title: `Delete ${item.description}?`,
    message: `Its ${formatMoney(item.amount, currency)} won't be on the next invoice.`,
    mutation: useDeletePendingItem(item.id),
    confirmTitle: 'Delete for good',
    successMessage: `${item.description} deleted`,
    onSuccess: onDeleted,
  };
  const deleteAction = {
    title: 'Delete charge',
    icon: Trash,
    tone: 'error',
    disabled,
    dialog,
  };
  return <ScreenMenu title={item.description} actions={[deleteAction]} />;
}
