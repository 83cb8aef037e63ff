import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Screen from '../../layout/Screen';
import ScrollContent from '../../layout/ScrollContent';
import Button from '../../ui/Button';
import ErrorCallout from '../../ui/ErrorCallout';
import Footnote from '../../ui/Footnote';
import ListRow from '../../ui/ListRow';
import RowGroup from '../../ui/RowGroup';
import SectionLabel from '../../ui/SectionLabel';
import { IMPORT_COLUMNS } from './importLabels';

/** `error` is the reason why the file named `fileName` was refused as a whole. */
export default function ImportInstructions({ fileName, error, onChooseFile }) {
  return (
    <Screen
      footer={
        <>
          <ErrorCallout error={error} title={fileName} />
          <Button
            title="Choose a CSV file"
            requiresConnection
            onPress={onChooseFile}
          />
        </>
      }
    >
      <ScrollContent>
        <RowGroup>
          <ListRow
            icon={FileSpreadsheet}

            title="Save your spreadsheet as CSV"
            subtitle="You see a preview before importing."
          />
        </RowGroup>
        <SectionLabel title="Columns, in any order" />
        <RowGroup>
          {Object.values(IMPORT_COLUMNS).map(({ title, description }) => (
            <ListRow key={title} title={title} subtitle={description} />
          ))}
        </RowGroup>
        <Footnote>Up to 5,000 rows and 2 MB.</Footnote>
      </ScrollContent>
    </Screen>
  );
}
