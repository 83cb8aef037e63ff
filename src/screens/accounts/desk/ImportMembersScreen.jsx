import { useState } from 'react';
import { MAX_IMPORT_BYTES } from '../../../api/accounts/deskMemberImport';
import ImportInstructions from '../../../components/accounts/import/ImportInstructions';
import ImportPreview from '../../../components/accounts/import/ImportPreview';
import { useDeviceServices } from '../../../contexts/deviceServices';
import { showErrorToast } from '../../../hooks/toasts';

export default function ImportMembersScreen() {
  const { documentPicker } = useDeviceServices();
  const [file, setFile] = useState(null);
  const [options, setOptions] = useState({
    groupByCompany: false,
    startMonth: 'current',
  });

  async function chooseFile() {
    try {
      setFile((await documentPicker.pickDocument()) ?? file);
    } catch (error) {
      showErrorToast(error);
    }
  }

  if (!file) return <ImportInstructions onChooseFile={chooseFile} />;
  if (file.size > MAX_IMPORT_BYTES) {
    return (
      <ImportInstructions
        fileName={file.name}
        error={{ code: 'import_too_large' }}
        onChooseFile={chooseFile}
      />
    );
  }
  return (
    <ImportPreview
      key={file.uri}
      file={file}
      options={options}
      onOptionsChange={setOptions}
      onChooseFile={chooseFile}
    />
  );
}
