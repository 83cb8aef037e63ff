import { useNavigation } from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { usePermittedItems } from '../../../hooks/usePermissions';
import HeaderAction from '../../layout/HeaderAction';
import BottomSheet from '../../ui/BottomSheet';
import IconButton from '../../ui/IconButton';
import ListRow from '../../ui/ListRow';
import RowGroup from '../../ui/RowGroup';

/** The header's menu, with a company's less common actions. */
export default function CompanyMenu({ company }) {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const actions = usePermittedItems([
    { title: 'Edit company', icon: Pencil, routeName: 'EditCompany' },
    {
      title: 'New invoice',
      icon: FilePlus,
      routeName: 'NewInvoice',
      permission: 'billing',
    },
    {
      title: company.endDate ? 'Change or clear last day' : 'Set a last day',
      icon: CalendarOff,
      tone: 'warning',
      routeName: 'CompanyEndDate',
      permission: 'billing',
    },
  ]);

  function openRoute(routeName) {
    setIsOpen(false);
    navigation.navigate(routeName, { companyId: company.id });
  }

  return (
    <>
      <HeaderAction>
        <IconButton
          icon={EllipsisVertical}
          label="More actions"
          onPress={() => setIsOpen(true)}
        />
      </HeaderAction>
      <BottomSheet
        title={company.name}
        visible={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <RowGroup>
          {actions.map(({ routeName, ...rowProps }) => (
            <ListRow
              key={routeName}
              requiresConnection
              onPress={() => openRoute(routeName)}
              {...rowProps}
            />
          ))}
        </RowGroup>
      </BottomSheet>
    </>
  );
}
