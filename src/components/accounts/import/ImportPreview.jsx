import { useNavigation } from '@react-navigation/native';
import {
  useImportMembers,
  useImportPreview,
} from '../../../api/accounts/deskMemberImport';
import { useWrite } from '../../../hooks/useWrite';
import { formatCount, joinDetails } from '../../../lib/text';
import QueryList from '../../layout/QueryList';
import Screen from '../../layout/Screen';
import Button from '../../ui/Button';
import ErrorCallout from '../../ui/ErrorCallout';
import ListRow from '../../ui/ListRow';
import ImportInstructions from './ImportInstructions';
import { IMPORT_COLUMNS, describeRowError } from './importLabels';
import ImportMemberRow from './ImportMemberRow';
import ImportOptions from './ImportOptions';
import ImportSummary from './ImportSummary';

function describeImport({ newMemberCount }) {
  // A retry after a lost response finds everyone already added.
  return newMemberCount > 0
    ? `${formatCount(newMemberCount, 'member')} imported`
    : 'Everyone in the file is imported';
}

/** Puts the rows of each company of several people first and together, and gives them a `groupTitle`. */
function groupRows(rows) {
  // `companyIndex` is the index of the company's first row, which is its billing contact.
  const sharedIndexes = new Set(
    rows
      .filter((row, index) => row.companyIndex !== index)
      .map(row => row.companyIndex),
  );
  const groupedRows = rows
    .filter(row => sharedIndexes.has(row.companyIndex))
    .sort(
      (first, second) =>
        first.companyIndex - second.companyIndex ||
        first.rowNumber - second.rowNumber,
    )
    .map(row => ({
      ...row,
      groupTitle: joinDetails(rows[row.companyIndex].company, 'one invoice'),
      isBillingContact: row === rows[row.companyIndex],
    }));
  return [
    ...groupedRows,
    ...rows.filter(row => !sharedIndexes.has(row.companyIndex)),
  ];
}

export default function ImportPreview({
  file,
  options,
  onOptionsChange,
  onChooseFile,
}) {
  const navigation = useNavigation();
  const { startWrite, isPending, error } = useWrite();
  // After a lost response, a new preview would find nobody to import and offer no retry.
  const previewQuery = useImportPreview(file, options, {
    isFrozen: error?.isOutcomeUnknown,
  });
  const importMembers = useImportMembers(options);
  const preview = previewQuery.data;
  const hasErrors = preview?.errorCount > 0;

  const importWrite = {
    title: `Import ${file.name}`,
    send: () => importMembers.mutateAsync(file),
    successMessage: describeImport,
    onSuccess: navigation.goBack,
  };

  if (previewQuery.error?.status < 500) {
    return (
      <ImportInstructions
        fileName={file.name}
        error={previewQuery.error}
        onChooseFile={onChooseFile}
      />
    );
  }

  const buttonProps =
    !hasErrors && preview?.newMemberCount > 0
      ? {
          title: `Import and invite ${formatCount(preview.newMemberCount, 'member')}`,
          loading: isPending,
          disabled: previewQuery.isPlaceholderData,
          onPress: () => startWrite(importWrite),
        }
      : {
          title: 'Choose another file',
          variant: 'tonal',
          onPress: onChooseFile,
        };

  return (
    <Screen
      footer={
        <>
          <ErrorCallout error={error} />
          <Button requiresConnection {...buttonProps} />
        </>
      }
    >
      <QueryList
        query={previewQuery}
        items={hasErrors ? preview.errors : groupRows(preview?.rows ?? [])}
        getSectionTitle={item => item.groupTitle}
        getItemKey={(_item, index) => String(index)}
        header={
          preview && (
            <>
              <ImportSummary
                fileName={file.name}
                preview={preview}
                onChooseFile={onChooseFile}
              />
              <ImportOptions options={options} onChange={onOptionsChange} />
            </>
          )
        }
        renderItem={item =>
          hasErrors ? (
            <ImportErrorRow error={item} />
          ) : (
            <ImportMemberRow row={item} />
          )
        }
      />
    </Screen>
  );
}

function ImportErrorRow({ error }) {
  const columnTitle = IMPORT_COLUMNS[error.column]?.title;
  return (
    <ListRow
      title={joinDetails(`Row ${error.rowNumber}`, columnTitle)}
      subtitle={describeRowError(error)}
    />
  );
}
