import { AccessibilityInfo } from 'react-native';
import ToastMessage from 'react-native-toast-message';
import { getErrorMessage } from '../api/errorMessages';
import { callWhenSheetsClose } from '../stores/sheetStore';

const UNDO_DURATION_MS = 8000;

function showToast(type, message, options) {
  callWhenSheetsClose(() =>
    ToastMessage.show({ type, text1: message, ...options }),
  );
  AccessibilityInfo.announceForAccessibility(message);
}

export function showSuccessToast(message) {
  showToast('success', message);
}

export function showUndoToast(message, onUndo) {
  showToast('success', message, {
    props: { onUndo },
    visibilityTime: UNDO_DURATION_MS,
  });
}

export function showErrorToast(error) {
  showToast('error', getErrorMessage(error));
}

export function hideToast() {
  ToastMessage.hide();
}
