import { View } from 'react-native';
import { createStyleHook } from '../../theme';
import { radii, spacing } from '../../theme/metrics';
import Column from '../ui/Column';
import Divider from '../ui/Divider';
import SectionLabel from '../ui/SectionLabel';

/** One item of a QueryList. The cells of a section join up to look like one RowGroup. */
export default function ListCell({
  sectionTitle,
  isFirst,
  isLast,
  isSeparateCard,
  children,
}) {
  const styles = useStyles();
  return (
    <Column gap="sm" style={(isLast || isSeparateCard) && styles.spaced}>
      {isFirst && sectionTitle && <SectionLabel title={sectionTitle} />}
      {isSeparateCard ? (
        children
      ) : (
        <View
          style={[
            styles.row,
            isFirst && styles.firstRow,
            isLast && styles.lastRow,
          ]}
        >
          {!isFirst && <Divider inset />}
          {children}
        </View>
      )}
    </Column>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  spaced: { paddingBottom: spacing.md },
  // Keeps the ripple inside the rounded corners.
  row: { overflow: 'hidden', backgroundColor: colors.surface },
  firstRow: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    boxShadow: shadows.lastRow,
  },
}));
