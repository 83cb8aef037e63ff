import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import { createStyleHook } from '../../../theme';
import { radii, sizes, spacing } from '../../../theme/metrics';
import Caption from '../../ui/Caption';
import IconButton from '../../ui/IconButton';
import Photo from '../../ui/Photo';
import Row from '../../ui/Row';
import Touchable from '../../ui/Touchable';

/** Thumbnails. `onOpen` receives a page's index, and the optional `onRemove` its URL. */
export default function ScanPageGrid({ pageUrls, onOpen, onRemove }) {
  const styles = useStyles();
  return (
    <Row gap="md" wrap>
      {pageUrls.map((pageUrl, index) => (
        <View key={pageUrl} style={styles.cell}>
          <Touchable onPress={() => onOpen(index)}>
            <Photo photoUrl={pageUrl} size="thumbnail" style={styles.page} />
            <Caption align="center">Page {index + 1}</Caption>
          </Touchable>
          {onRemove && (
            <IconButton
              icon={Trash}
              label={`Remove page ${index + 1}`}
              raised
              requiresConnection
              onPress={() => onRemove(pageUrl)}
              style={styles.removeButton}
            />
          )}
        </View>
      ))}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  cell: { width: '30%' },
  page: {
    aspectRatio: 3 / 4,
    marginBottom: spacing.xs,
    borderRadius: radii.input,
    borderWidth: sizes.border,
    borderColor: colors.inputBorder,
    backgroundColor: colors.divider,
  },
  removeButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
}));
