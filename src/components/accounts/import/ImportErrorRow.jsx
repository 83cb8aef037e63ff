import { joinDetails } from '../../../lib/text';
import ListRow from '../../ui/ListRow';
import { describeRowError, IMPORT_COLUMNS } from './importLabels';

export default function ImportErrorRow({ error }) {
  const columnTitle = IMPORT_COLUMNS[error.column]?.title;
  return (
    <ListRow
      title={joinDetails(`Row ${error.rowNumber}`, columnTitle)}
      subtitle={describeRowError(error)}
    />
  );
}
