import { useNavigation } from '@react-navigation/native';
import {
  useImportMembers,
  useImportPreview,
} from '../../../api/accounts/deskMemberImport';
import { showSuccessToast } from '../../../hooks/toasts';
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

export default function ImportPreview({ file, onChooseFile }) {
  const navigation = useNavigation();
  const previewQuery = useImportPreview(file);
  const importMembers = useImportMembers();
  const preview = previewQuery.data;
  const hasErrors = preview?.errorCount > 0;

  function handleSuccess({ newMemberCount }) {
    // A retry after a lost response finds everyone already added.
    showSuccessToast(
      newMemberCount > 0
        ? `${formatCount(newMemberCount, 'member')} imported`
        : 'Everyone in the file is imported',
    );
    navigation.goBack();
  }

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
          loading: importMembers.isPending,
          onPress: () =>
            importMembers.mutate(file, { onSuccess: handleSuccess }),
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
          <ErrorCallout error={importMembers.error} />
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
