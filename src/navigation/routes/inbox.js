import CallInstructionsScreen from '../../screens/inbox/CallInstructionsScreen';
import DeskMailNoticeScreen from '../../screens/inbox/desk/DeskMailNoticeScreen';
import DeskMailNoticesScreen from '../../screens/inbox/desk/DeskMailNoticesScreen';
import DeskMailPhotosScreen from '../../screens/inbox/desk/DeskMailPhotosScreen';
import DeskPhoneMessagesScreen from '../../screens/inbox/desk/DeskPhoneMessagesScreen';
import EditMailScreen from '../../screens/inbox/desk/EditMailScreen';
import EditPhoneMessageScreen from '../../screens/inbox/desk/EditPhoneMessageScreen';
import EditTrackingNumberScreen from '../../screens/inbox/desk/EditTrackingNumberScreen';
import LogMailScreen from '../../screens/inbox/desk/LogMailScreen';
import LogPhoneMessageScreen from '../../screens/inbox/desk/LogPhoneMessageScreen';
import MarkForwardedScreen from '../../screens/inbox/desk/MarkForwardedScreen';
import ForwardMailScreen from '../../screens/inbox/ForwardMailScreen';
import MailInstructionScreen from '../../screens/inbox/MailInstructionScreen';
import MailNoticeScreen from '../../screens/inbox/MailNoticeScreen';
import MailPhotosScreen from '../../screens/inbox/MailPhotosScreen';
import PhoneMessageReplyScreen from '../../screens/inbox/PhoneMessageReplyScreen';
import PhoneMessageScreen from '../../screens/inbox/PhoneMessageScreen';

export const INBOX_ROUTES = {
  PhoneMessage: {
    screen: PhoneMessageScreen,
    title: 'Phone message',
    path: 'phone-messages/:messageId',
  },
  PhoneMessageReply: { screen: PhoneMessageReplyScreen, title: 'Reply' },
  CallInstructions: {
    screen: CallInstructionsScreen,
    title: 'Call instructions',
  },
  MailNotice: {
    screen: MailNoticeScreen,
    title: 'Mail',
    path: 'mail-notices/:noticeId',
  },
  MailInstruction: {
    screen: MailInstructionScreen,
    title: 'Mail instructions',
  },
  MailPhotos: { screen: MailPhotosScreen, title: 'Photo' },
  ForwardMail: { screen: ForwardMailScreen, title: 'Forward mail' },
};

export const DESK_INBOX_ROUTES = {
  DeskPhoneMessages: { screen: DeskPhoneMessagesScreen, title: 'Calls' },
  LogPhoneMessage: { screen: LogPhoneMessageScreen, title: 'Log call' },
  EditPhoneMessage: { screen: EditPhoneMessageScreen, title: 'Edit call' },
  DeskMailNotices: { screen: DeskMailNoticesScreen, title: 'Mail' },
  LogMail: { screen: LogMailScreen, title: 'Log mail' },
  EditMail: { screen: EditMailScreen, title: 'Edit mail' },
  DeskMailNotice: { screen: DeskMailNoticeScreen, title: 'Mail item' },
  EditTrackingNumber: { screen: EditTrackingNumberScreen, title: 'Tracking' },
  MarkForwarded: { screen: MarkForwardedScreen, title: 'Mark forwarded' },
  DeskMailPhotos: { screen: DeskMailPhotosScreen, title: 'Photo' },
};
