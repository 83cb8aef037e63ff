import Building from 'lucide-react-native/icons/building';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { useCenter } from '../../../api/dashboards/home';
import { openDialer } from '../../../hooks/openDialer';
import { openUrl } from '../../../hooks/openUrl';
import { buildDialUrl } from '../../../lib/phoneNumbers';
import ListRow from '../../ui/ListRow';
import RowGroup from '../../ui/RowGroup';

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
          onPress={() => openUrl(`mailto:${contactEmail}`, 'email_app_missing')}
        />
      )}
    </RowGroup>
  );
}
