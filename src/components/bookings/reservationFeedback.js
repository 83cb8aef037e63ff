import * as Haptics from 'expo-haptics';
import { showErrorToast, showSuccessToast } from '../../hooks/toasts';

/**
 * Awaits `request` and announces its outcome. Resolves to true on success, and to false if a slot was
 * taken; rejects on any other error.
 */
export async function reportReservation(request, successMessage) {
  try {
    await request;
  } catch (error) {
    if (error.code !== 'booking_conflict') throw error;
    showErrorToast(error);
    return false;
  }
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  showSuccessToast(successMessage);
  return true;
}
