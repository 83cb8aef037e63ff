import CardFormView from './CardFormView';
import { tokenStore } from './tokenStore';

/** The device services that work in both a release build and Expo Go. */
export const phoneServices = {
  tokenStore,
  CardFormView,
};
