import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useCenter } from '../../../api/dashboards/home';
import { formatCount, joinDetails } from '../../../lib/text';
import Button from '../../ui/Button';
import Callout from '../../ui/Callout';
import ListRow from '../../ui/ListRow';
import RowGroup from '../../ui/RowGroup';
import ChargeRow from '../charges/ChargeRow';

function describeCounts({
  errorCount,
  newMemberCount,
  existingMemberCount,
  companyCount,
}) {
  if (errorCount > 0) return 'Not ready to import';
  if (newMemberCount === 0) return 'Everyone is already a member';
  return joinDetails(
    `${newMemberCount} new`,
    companyCount < newMemberCount &&
      formatCount(companyCount, 'company', 'companies'),
    existingMemberCount > 0 && `${existingMemberCount} already here`,
  );
}

function describeErrors({ errorCount, errors }) {
  const instruction = 'Correct the spreadsheet, then choose it again.';
  return errorCount > errors.length
    ? `These are the first ${errors.length}. ${instruction}`
    : instruction;
}

export default function ImportSummary({ fileName, preview, onChooseFile }) {
  const { currency } = useCenter();
  const { errorCount, ignoredColumns, openingBalanceCount } = preview;
  return (
    <>
      <RowGroup>
        <ListRow
          icon={FileSpreadsheet}
          tone={errorCount > 0 ? 'error' : 'success'}
          title={fileName}
          subtitle={describeCounts(preview)}
          trailing={
            <Button
              title="Change"
              variant="text"
              compact
              requiresConnection
              onPress={onChooseFile}
            />
          }
        />
        {errorCount === 0 && openingBalanceCount > 0 && (
          <ChargeRow
            title="Opening balances"
            subtitle={`${formatCount(openingBalanceCount, 'invoice')} without tax`}
            amount={preview.openingBalanceTotal}
            currency={currency}
          />
        )}
      </RowGroup>
      {errorCount > 0 && (
        <Callout
          tone="error"
          title={`${formatCount(errorCount, 'problem')} to fix`}
          message={describeErrors(preview)}
        />
      )}
      {ignoredColumns.length > 0 && (
        <Callout
          tone="info"
          message={`Columns left out: ${ignoredColumns.join(', ')}`}
        />
      )}
    </>
  );
}
