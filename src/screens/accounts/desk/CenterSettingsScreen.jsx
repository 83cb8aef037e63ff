import { useCenterChoices } from '../../../api/accounts/deskCenter';
import CenterSettingsForm from '../../../components/accounts/center/CenterSettingsForm';
import QueryFallback from '../../../components/layout/QueryFallback';
import Screen from '../../../components/layout/Screen';
import ScrollContent from '../../../components/layout/ScrollContent';

export default function CenterSettingsScreen() {
  const choicesQuery = useCenterChoices();
  if (choicesQuery.data)
    return <CenterSettingsForm choices={choicesQuery.data} />;
  return (
    <Screen>
      <ScrollContent>
        <QueryFallback query={choicesQuery} />
      </ScrollContent>
    </Screen>
  );
}
