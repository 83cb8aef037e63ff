import { fakeCalendar } from './fakeCalendar';
import FakeCardFormView from './FakeCardFormView';
import { fakeDocumentPicker, fakePhotoPicker } from './fakeFilePickers';
import { fakeFileSharing } from './fakeFileSharing';
import FakePaymentActionView from './FakePaymentActionView';
import { fakePush } from './fakePush';
import { fakeTokenStore } from './fakeTokenStore';

/** Stand-ins for the device services that a browser lacks. */
export const browserServices = {
  tokenStore: fakeTokenStore,
  calendar: fakeCalendar,
  fileSharing: fakeFileSharing,
  photoPicker: fakePhotoPicker,
  documentPicker: fakeDocumentPicker,
  push: fakePush,
  CardFormView: FakeCardFormView,
  PaymentActionView: FakePaymentActionView,
};
