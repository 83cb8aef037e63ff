import { useWatch } from 'react-hook-form';
import { useInvoicePreview } from '../../api/invoicing';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { formatDate } from '../../lib/dates';
import RefreshError from '../layout/RefreshError';
import Footnote from '../ui/Footnote';
import RowGroup from '../ui/RowGroup';
import { lineSchema } from './InvoiceLineFields';
import InvoiceTotals from './InvoiceTotals';

/** Returns the lines whose numbers are valid. The description is constant, so typing one sends no request. */
function getPricedLines(lines) {
  return lines
    .map(line => lineSchema.safeParse({ ...line, description: 'Preview' }).data)
    .filter(Boolean);
}

/** The server's totals for the invoice form's current lines. */
export default function InvoicePreviewCard() {
  const lines = useDebouncedValue(useWatch({ name: 'lines' }));
  const previewQuery = useInvoicePreview({ lines: getPricedLines(lines) });
  const preview = previewQuery.data;
  if (!preview)
    return (
      <RefreshError
        query={previewQuery}
        title="We couldn't work out the total"
      />
    );
  return (
    <>
      <RowGroup>
        <InvoiceTotals invoice={preview} />
      </RowGroup>
      <Footnote>{`Due ${formatDate(preview.dueDate)}. An issued invoice can't be edited.`}</Footnote>
    </>
  );
}
