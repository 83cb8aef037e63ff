import LogCallScreen from '../../screens/desk/LogCallScreen';
import LogMailScreen from '../../screens/desk/LogMailScreen';
import MailLogScreen from '../../screens/desk/MailLogScreen';
import MailNoticeScreen from '../../screens/inbox/MailNoticeScreen';
import PhoneMessageScreen from '../../screens/inbox/PhoneMessageScreen';

export const INBOX_ROUTES = [
  {
    name: 'PhoneMessage',
    component: PhoneMessageScreen,
    title: 'Phone message',
  },
  { name: 'MailNotice', component: MailNoticeScreen, title: 'Mail' },
  {
    name: 'LogCall',
    component: LogCallScreen,
    title: 'Log call',
    staffOnly: true,
  },
  {
    name: 'LogMail',
    component: LogMailScreen,
    title: 'Log mail',
    staffOnly: true,
  },
  { name: 'MailLog', component: MailLogScreen, title: 'Mail', staffOnly: true },
];
