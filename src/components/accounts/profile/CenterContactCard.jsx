import Building from 'lucide-react-native/icons/building';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { Linking } from 'react-native';
import { useCenter } from '../../../api/dashboards/home';
import { openDialer } from '../../../hooks/openDialer';
import { showErrorToast } from '../../../hooks/toasts';
import { buildDialUrl } from '../../../lib/phoneNumbers';
import ListRow from '../../ui/ListRow';
import RowGroup from '../../ui/RowGroup';

function openUrl(url) {
  Linking.openURL(url).catch(showErrorToast);
}

export default function CenterContactCard() {
  const { name, legalAddress, contactPhone, contactEmail } = useCenter();
  const dialUrl = buildDialUrl(contactPhone);
  return (
    <RowGroup>
      <ListRow icon={Building} title={name} subtitle={legalAddress} />
      {contactPhone && (
        <ListRow
          icon={Phone}
          title="Call reception"
          subtitle={contactPhone}
          onPress={dialUrl && (() => openDialer(dialUrl))}
        />
      )}
      {contactEmail && (
        <ListRow
          icon={Mail}
          title="E-mail reception"
          subtitle={contactEmail}
          onPress={() => openUrl(`mailto:${contactEmail}`)}
        />
      )}
    </RowGroup>
  );
}
