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
import ImportSummary from './ImportSummary';

function describeImport({ newMemberCount }) {
  // A retry after a lost response finds everyone already added.
  return newMemberCount > 0
    ? `${formatCount(newMemberCount, 'member')} imported`
    : 'Everyone in the file is imported';
}
export default function ImportPreview({ file, onChooseFile }) {
  const navigation = useNavigation();
  const previewQuery = useImportPreview(file);
  const importMembers = useImportMembers();
  const preview = previewQuery.data;
  const hasErrors = preview?.errorCount > 0;

  const { startWrite, isPending, error } = useWrite();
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
        items={hasErrors ? preview.errors : preview?.rows}
        getItemKey={(_item, index) => String(index)}
        header={
          preview && (
            <ImportSummary
              fileName={file.name}
              preview={preview}
              onChooseFile={onChooseFile}
            />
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
