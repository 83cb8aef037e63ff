import { useWatch } from 'react-hook-form';
import { useInvoicePreview } from '../../../api/billing/deskInvoices';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { lineSchema } from './InvoiceLineFields';

/** Returns the lines whose numbers are valid. The description is constant, so typing one sends no request. */
function getPricedLines(lines) {
  return lines
    .map(line => lineSchema.safeParse({ ...line, description: 'Preview' }).data)
    .filter(Boolean);
}

/** Returns the query of the server's preview of the invoice form's current values. */
export function useInvoiceFormPreview({ control }) {
  const [company, periodStart, includePlanFee] = useWatch({
    control,
    name: ['company', 'periodStart', 'includePlanFee'],
  });
  const typedLines = useWatch({ control, name: 'lines' });
  const lines = useDebouncedValue(typedLines);
  const query = useInvoicePreview({
    companyId: company?.id,
    periodStart,
    includePlanFee,
    lines: getPricedLines(lines),
  });
  return lines === typedLines ? query : { ...query, isPlaceholderData: true };
}
