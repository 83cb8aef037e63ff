import CalendarOff from 'lucide-react-native/icons/calendar-off';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import UserPlus from 'lucide-react-native/icons/user-plus';
import ScreenMenu from '../../layout/ScreenMenu';

export default function CompanyMenu({ company }) {
  const actions = [
    { title: 'Edit company', icon: Pencil, routeName: 'EditCompany' },
    {
      title: 'Add person',
      icon: UserPlus,
      routeName: 'InviteMember',
      permission: 'billing',
    },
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
  ];
  return (
    <ScreenMenu
      title={company.name}
      actions={actions}
      params={{ companyId: company.id }}
    />
  );
}
