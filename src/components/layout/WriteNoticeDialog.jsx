import Pencil from 'lucide-react-native/icons/pencil';
import { useSheetStore } from '../../stores/sheetStore';
import {
  dismissWriteNotice,
  useWriteNoticeStore,
} from '../../stores/writeNoticeStore';
import Button from '../ui/Button';
import ConfirmDialog from '../ui/ConfirmDialog';
import NoteBox from '../ui/NoteBox';

/** Reports the outcome of a write over whichever screen is open. */
export default function WriteNoticeDialog() {
  const notice = useWriteNoticeStore(state => state.notices[0]);
  const isSheetOpen = useSheetStore(state => state.openSheetCount > 0);
  if (!notice || isSheetOpen) return null;
  const { title, message, retry, enteredText } = notice;

  function retryWrite() {
    dismissWriteNotice();
    retry();
  }

  return (
    <ConfirmDialog
      title={title}
      message={message}
      closeTitle={retry ? 'Dismiss' : 'OK'}
      closesOnBackdrop={false}
      onClose={dismissWriteNotice}
    >
      {Boolean(enteredText) && (
        <NoteBox icon={Pencil} label="What you entered" text={enteredText} />
      )}
      {retry && (
        <Button title="Try again" requiresConnection onPress={retryWrite} />
      )}
    </ConfirmDialog>
  );
}
