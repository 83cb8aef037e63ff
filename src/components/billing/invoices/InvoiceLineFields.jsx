import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useFieldArray } from 'react-hook-form';
import { z } from 'zod/v3';
import {
  amountSchema,
  buildRequiredText,
  quantitySchema,
} from '../../../lib/validation';
import Button from '../../ui/Button';
import Card from '../../ui/Card';
import CellRow from '../../ui/CellRow';
import IconButton from '../../ui/IconButton';
import { SIGNED_KEYBOARD_TYPE } from '../../ui/keyboardTypes';
import TextField from '../../ui/TextField';

const MAX_LINE_COUNT = 500;

export const EMPTY_LINE = { description: '', quantity: '1', unitPrice: '' };

export const lineSchema = z.object({
  description: buildRequiredText('Describe the charge'),
  quantity: quantitySchema,
  unitPrice: amountSchema,
});

/** Omits blank lines, since the lines that the server adds can be the whole invoice. */
export const linesSchema = z
  .array(
    z.preprocess(
      line => (line.description || line.unitPrice ? line : null),
      lineSchema.nullable(),
    ),
  )
  .transform(lines => lines.filter(Boolean));

/** Edits the `lines` array of the invoice form. */
export default function InvoiceLineFields() {
  const { fields, append, remove } = useFieldArray({ name: 'lines' });
  return (
    <>
      {fields.map((line, index) => (
        <Card key={line.id}>
          <TextField
            name={`lines.${index}.description`}
            label="Description"
            nextField={`lines.${index}.quantity`}
            trailing={
              <IconButton
                icon={Trash}
                label={`Remove line ${index + 1}`}
                color="textMuted"
                onPress={() => remove(index)}
              />
            }
          />
          <CellRow>
            <TextField
              name={`lines.${index}.quantity`}
              label="Quantity"
              inputMode="decimal"
              selectTextOnFocus
              nextField={`lines.${index}.unitPrice`}
            />
            <TextField
              name={`lines.${index}.unitPrice`}
              label="Unit price"
              keyboardType={SIGNED_KEYBOARD_TYPE}
              returnKeyType="done"
            />
          </CellRow>
        </Card>
      ))}
      <Button
        title="Add a line"
        variant="tonal"
        icon={Plus}
        compact
        disabled={fields.length >= MAX_LINE_COUNT}
        onPress={() => append(EMPTY_LINE)}
      />
    </>
  );
}
