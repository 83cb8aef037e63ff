import { Platform } from 'react-native';

// A negative amount needs the minus sign, which the decimal keypad lacks.
export const SIGNED_KEYBOARD_TYPE = Platform.select({
  ios: 'numbers-and-punctuation',
  default: 'numeric',
});
