import { StyleSheet, TextInput, View } from 'react-native';
import { sizes } from '../../theme/metrics';
import Row from '../ui/Row';
import Text from '../ui/Text';
import { useInputFrameStyle } from '../ui/useInputFrameStyle';

export const CODE_LENGTH = 6;

/** One transparent input over six boxes, so that paste and autofill work. */
export default function CodeField({ code, hasError, onChange }) {
  return (
    <View>
      <Row aria-hidden>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <DigitBox
            key={index}
            digit={code[index]}
            isActive={index === code.length}
            hasError={hasError}
          />
        ))}
      </Row>
      <TextInput
        aria-label="6-digit code"
        value={code}
        onChangeText={text =>
          onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))
        }
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        // `caretHidden` would also remove the paste menu.
        selectionColor="transparent"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

function DigitBox({ digit, isActive, hasError }) {
  const frameStyle = useInputFrameStyle({ isActive, hasError });
  return (
    <View style={[frameStyle, styles.box]}>
      <Text variant="title" weight="bold" compact>
        {digit}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // iOS sends no touches to a fully transparent view.
  input: { opacity: 0.02, color: 'transparent' },
});
