import Card from '../ui/Card';
import CellRow from '../ui/CellRow';
import IconTile from '../ui/IconTile';
import Row from '../ui/Row';
import Text from '../ui/Text';
import TextField from '../ui/TextField';
import { SERVICES } from './services';

const LAST_INDEX = Object.keys(SERVICES).length - 1;

/** Edits one element of the plan form's `allowances` array. */
export default function AllowanceFields({ serviceCode, index }) {
  const { name, unit, icon } = SERVICES[serviceCode];
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={icon} />
        <Text variant="rowTitle">{name}</Text>
      </Row>
      <CellRow>
        <TextField
          name={`allowances.${index}.included`}
          label="Included"
          aria-label={`${name} included`}
          placeholder="0"
          inputMode="decimal"
          selectTextOnFocus
          nextField={`allowances.${index}.unitPrice`}
        />
        <TextField
          name={`allowances.${index}.unitPrice`}
          label="Price per extra"
          aria-label={`Price per extra ${unit}`}
          placeholder="0.00"
          inputMode="decimal"
          selectTextOnFocus
          nextField={index < LAST_INDEX && `allowances.${index + 1}.included`}
        />
      </CellRow>
    </Card>
  );
}
