import { useEffect } from 'react';
import { Keyboard, ScrollView } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStyleHook } from '../../theme';
import { READABLE_COLUMN, radii, spacing } from '../../theme/metrics';
import Button from './Button';
import Column from './Column';
import ErrorCallout from './ErrorCallout';
import Text from './Text';

/** Asks before a destructive action. Open while mounted. `children` are the buttons that confirm. */
export default function ConfirmDialog({
  title,
  message,
  error,
  closeTitle,
  closesOnBackdrop = true,
  onClose,
  children,
}) {
  const styles = useStyles();
  useAnnouncement(title);
  // The keyboard would cover the buttons.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <Modal
        visible
        dismissable={closesOnBackdrop}
        onDismiss={onClose}
        style={styles.frame}
        contentContainerStyle={styles.dialog}
      >
        <ScrollView role="alertdialog" contentContainerStyle={styles.content}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text color="textMuted">{message}</Text>
          <ErrorCallout error={error} />
          <Column gap="sm" style={styles.actions}>
            {children}
            <Button variant="outline" title={closeTitle} onPress={onClose} />
          </Column>
        </ScrollView>
      </Modal>
    </Portal>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  frame: { paddingHorizontal: spacing.lg },
  dialog: {
    ...READABLE_COLUMN,
    maxHeight: '90%',
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, padding: spacing.lg },
  actions: { marginTop: spacing.md },
}));
