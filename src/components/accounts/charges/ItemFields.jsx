import { useCenter } from '../../../api/dashboards/home';
import { useHasPermission } from '../../../hooks/usePermissions';
import Caption from '../../ui/Caption';
import CellRow from '../../ui/CellRow';
import Column from '../../ui/Column';
import { SIGNED_KEYBOARD_TYPE } from '../../ui/keyboardTypes';
import TextField from '../../ui/TextField';

/** The fields of lineSchema, for a monthly item or a pending item. */
export default function ItemFields({ placeholder }) {
  const { currency } = useCenter();
  const hasBilling = useHasPermission('billing');
  return (
    <>
      <TextField
        name="description"
        label="Description"
        placeholder={placeholder}
        nextField="quantity"
      />
      <Column gap="label">
        <CellRow>
          <TextField
            name="quantity"
            label="Quantity"
            inputMode="decimal"
            selectTextOnFocus
            nextField="unitPrice"
          />
          <TextField
            name="unitPrice"
            label="Unit price"
            keyboardType={hasBilling ? SIGNED_KEYBOARD_TYPE : 'decimal-pad'}
            returnKeyType="done"
          />
        </CellRow>
        <Caption>
          In {currency}, before tax.
          {hasBilling && ' A negative price is a discount.'}
        </Caption>
      </Column>
    </>
  );
}
