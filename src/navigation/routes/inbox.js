import CallLogScreen from '../../screens/desk/CallLogScreen';
import DeskMailNoticeScreen from '../../screens/desk/DeskMailNoticeScreen';
import EditCallScreen from '../../screens/desk/EditCallScreen';
import EditMailScreen from '../../screens/desk/EditMailScreen';
import LogCallScreen from '../../screens/desk/LogCallScreen';
import LogMailScreen from '../../screens/desk/LogMailScreen';
import MailLogScreen from '../../screens/desk/MailLogScreen';
import MarkForwardedScreen from '../../screens/desk/MarkForwardedScreen';
import CallInstructionsScreen from '../../screens/inbox/CallInstructionsScreen';
import ForwardMailScreen from '../../screens/inbox/ForwardMailScreen';
import MailNoticeScreen from '../../screens/inbox/MailNoticeScreen';
import MailPhotosScreen from '../../screens/inbox/MailPhotosScreen';
import PhoneMessageReplyScreen from '../../screens/inbox/PhoneMessageReplyScreen';
import PhoneMessageScreen from '../../screens/inbox/PhoneMessageScreen';

const NOTICE_ROUTES = [
  {
    name: 'PhoneMessage',
    component: PhoneMessageScreen,
    title: 'Phone message',
    path: 'phone-messages/:messageId',
  },
  {
    name: 'PhoneMessageReply',
    component: PhoneMessageReplyScreen,
    title: 'Reply',
  },
  {
    name: 'CallInstructions',
    component: CallInstructionsScreen,
    title: 'Call instructions',
  },
  {
    name: 'MailNotice',
    component: MailNoticeScreen,
    title: 'Mail',
    path: 'mail-notices/:noticeId',
  },
  { name: 'MailPhotos', component: MailPhotosScreen, title: 'Photo' },
  { name: 'ForwardMail', component: ForwardMailScreen, title: 'Forward mail' },
];
const DESK_ROUTES = [
  { name: 'CallLog', component: CallLogScreen, title: 'Calls' },
  { name: 'LogCall', component: LogCallScreen, title: 'Log call' },
  { name: 'EditCall', component: EditCallScreen, title: 'Edit call' },
  { name: 'MailLog', component: MailLogScreen, title: 'Mail' },
  { name: 'LogMail', component: LogMailScreen, title: 'Log mail' },
  { name: 'EditMail', component: EditMailScreen, title: 'Edit mail' },
  {
    name: 'DeskMailNotice',
    component: DeskMailNoticeScreen,
    title: 'Mail item',
  },
  {
    name: 'MarkForwarded',
    component: MarkForwardedScreen,
    title: 'Mark forwarded',
  },
];

export const INBOX_ROUTES = [
  ...NOTICE_ROUTES,
  ...DESK_ROUTES.map(route => ({ ...route, staffOnly: true })),
];
