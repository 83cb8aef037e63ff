import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../../theme';
import { radii, sizes, spacing } from '../../../theme/metrics';
import Avatar from '../../ui/Avatar';
import Button from '../../ui/Button';
import Caption from '../../ui/Caption';
import Card from '../../ui/Card';
import Column from '../../ui/Column';
import Icon from '../../ui/Icon';
import Row from '../../ui/Row';
import RowActions from '../../ui/RowActions';
import Text from '../../ui/Text';
import Touchable from '../../ui/Touchable';
import ProfilePhotoSheet from './ProfilePhotoSheet';

export default function ProfileCard({ member }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const [isPhotoSheetOpen, setIsPhotoSheetOpen] = useState(false);
  return (
    <Card>
      <Row gap="gutter">
        <Touchable
          aria-label={member.photoUrl ? 'Change photo' : 'Add a photo'}
          requiresConnection
          onPress={() => setIsPhotoSheetOpen(true)}
        >
          <Avatar member={member} large />
          <View style={styles.cameraBadge}>
            <Icon icon={Camera} color="onPrimary" size={sizes.iconSmall} />
          </View>
        </Touchable>
        <Column fill>
          <Text variant="heading">{member.name}</Text>
          {member.title && <Text variant="caption">{member.title}</Text>}
          <Caption>{member.company}</Caption>
          <RowActions>
            <Button
              title="Edit profile"
              variant="tonal"
              icon={Pencil}
              compact
              onPress={() => navigation.navigate('EditProfile')}
            />
          </RowActions>
        </Column>
      </Row>
      {isPhotoSheetOpen && (
        <ProfilePhotoSheet
          hasPhoto={Boolean(member.photoUrl)}
          onClose={() => setIsPhotoSheetOpen(false)}
        />
      )}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  cameraBadge: {
    position: 'absolute',
    right: -spacing.xxs,
    bottom: -spacing.xxs,
    padding: spacing.label,
    borderRadius: radii.pill,
    borderWidth: sizes.focusBorder,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
}));
