import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';
import { createStyleHook } from '../../../theme';
import { radii, sizes, spacing } from '../../../theme/metrics';
import Caption from '../../ui/Caption';
import IconButton from '../../ui/IconButton';
import Photo from '../../ui/Photo';
import Row from '../../ui/Row';
import Touchable from '../../ui/Touchable';

/** Thumbnails. `onOpen` and the optional `onEdit` receive a page's index. */
export default function ScanPageGrid({ pageUrls, onOpen, onEdit }) {
  const styles = useStyles();
  return (
    <Row gap="md" wrap>
      {pageUrls.map((pageUrl, index) => (
        <View key={pageUrl} style={styles.cell}>
          <Touchable onPress={() => onOpen(index)}>
            <Photo photoUrl={pageUrl} size="thumbnail" style={styles.page} />
            <Caption align="center">Page {index + 1}</Caption>
          </Touchable>
          {onEdit && (
            <IconButton
              icon={Pencil}
              label={`Edit page ${index + 1}`}
              raised
              requiresConnection
              onPress={() => onEdit(index)}
              style={styles.editButton}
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
  editButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
}));
