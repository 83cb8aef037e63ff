import { useCenterChoices } from '../../../api/accounts/deskCenter';
import CenterSettingsForm from '../../../components/accounts/center/CenterSettingsForm';
import QueryScreen from '../../../components/layout/QueryScreen';

export default function CenterSettingsScreen() {
  return (
    <QueryScreen query={useCenterChoices()}>
      {choices => <CenterSettingsForm choices={choices} />}
    </QueryScreen>
  );
}
