import CallInstructionsScreen from '../../screens/inbox/CallInstructionsScreen';
import DeskMailNoticeScreen from '../../screens/inbox/desk/DeskMailNoticeScreen';
import DeskMailNoticesScreen from '../../screens/inbox/desk/DeskMailNoticesScreen';
import DeskMailPhotosScreen from '../../screens/inbox/desk/DeskMailPhotosScreen';
import DeskPhoneMessagesScreen from '../../screens/inbox/desk/DeskPhoneMessagesScreen';
import EditMailScreen from '../../screens/inbox/desk/EditMailScreen';
import EditPhoneMessageScreen from '../../screens/inbox/desk/EditPhoneMessageScreen';
import LogMailScreen from '../../screens/inbox/desk/LogMailScreen';
import LogPhoneMessageScreen from '../../screens/inbox/desk/LogPhoneMessageScreen';
import MarkForwardedScreen from '../../screens/inbox/desk/MarkForwardedScreen';
import ForwardMailScreen from '../../screens/inbox/ForwardMailScreen';
import MailNoticeScreen from '../../screens/inbox/MailNoticeScreen';
import MailPhotosScreen from '../../screens/inbox/MailPhotosScreen';
import PhoneMessageReplyScreen from '../../screens/inbox/PhoneMessageReplyScreen';
import PhoneMessageScreen from '../../screens/inbox/PhoneMessageScreen';

export const INBOX_ROUTES = [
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

export const DESK_INBOX_ROUTES = [
  {
    name: 'DeskPhoneMessages',
    component: DeskPhoneMessagesScreen,
    title: 'Calls',
  },
  {
    name: 'LogPhoneMessage',
    component: LogPhoneMessageScreen,
    title: 'Log call',
  },
  {
    name: 'EditPhoneMessage',
    component: EditPhoneMessageScreen,
    title: 'Edit call',
  },
  { name: 'DeskMailNotices', component: DeskMailNoticesScreen, title: 'Mail' },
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
  { name: 'DeskMailPhotos', component: DeskMailPhotosScreen, title: 'Photo' },
];
