import FakeCardFormView from './FakeCardFormView';
import { fakeTokenStore } from './fakeTokenStore';

/** Stand-ins for the device services that a browser lacks. */
export const browserServices = {
  tokenStore: fakeTokenStore,
  CardFormView: FakeCardFormView,
};
