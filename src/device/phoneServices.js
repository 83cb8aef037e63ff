import { calendar } from './calendar';
import CardFormView from './CardFormView';
import { documentPicker } from './documentPicker';
import { fileSharing } from './fileSharing';
import PaymentActionView from './PaymentActionView';
import { photoPicker } from './photoPicker';
import { push } from './push';
import { tokenStore } from './tokenStore';

/** The device services that work in both a release build and Expo Go. */
export const phoneServices = {
  tokenStore,
  calendar,
  fileSharing,
  photoPicker,
  documentPicker,
  push,
  CardFormView,
  PaymentActionView,
};
