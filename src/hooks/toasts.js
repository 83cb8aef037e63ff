import { AccessibilityInfo } from 'react-native';
import ToastMessage from 'react-native-toast-message';
import { getErrorMessage } from '../api/errorMessages';

function showToast(type, message) {
  ToastMessage.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showSuccessToast(message) {
  showToast('success', message);
}

export function showErrorToast(error) {
  showToast('error', getErrorMessage(error));
}
