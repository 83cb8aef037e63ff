import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Flag from 'lucide-react-native/icons/flag';
import UserRound from 'lucide-react-native/icons/user-round';
import { useLayoutEffect, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { sizes, spacing } from '../../../theme/metrics';
import Avatar from '../../ui/Avatar';
import BottomSheet from '../../ui/BottomSheet';
import Caption from '../../ui/Caption';
import Column from '../../ui/Column';
import Footnote from '../../ui/Footnote';
import IconButton from '../../ui/IconButton';
import ListRow from '../../ui/ListRow';
import Row from '../../ui/Row';
import RowGroup from '../../ui/RowGroup';
import Text from '../../ui/Text';
import BlockMemberDialog from '../BlockMemberDialog';

// The native header does not limit a custom title to the space between its two buttons.
const HEADER_BUTTONS_WIDTH = 2 * (sizes.touchTarget + spacing.xl);
const TITLE_LINE_PROPS = { numberOfLines: 1, compact: true };

/** Puts the partner and the options button in the stack's header, and renders what that button opens. */
export default function ChatHeader({ partner }) {
  const navigation = useNavigation();
  const [overlay, setOverlay] = useState(null);
  const closeOverlay = () => setOverlay(null);

  useLayoutEffect(() => {
    function openOptions() {
      Keyboard.dismiss();
      setOverlay('options');
    }
    navigation.setOptions({
      headerTitle: () => <PartnerTitle partner={partner} />,
      headerRight: () => (
        <IconButton
          icon={EllipsisVertical}
          label="Chat options"
          onPress={openOptions}
        />
      ),
    });
    return () =>
      navigation.setOptions({ headerTitle: undefined, headerRight: undefined });
  }, [navigation, partner]);

  function openProfile() {
    closeOverlay();
    navigation.navigate(
      'MemberProfile',
      { memberId: partner.id },
      { pop: true },
    );
  }

  if (overlay === 'block')
    return <BlockMemberDialog member={partner} onClose={closeOverlay} />;
  return (
    <BottomSheet
      title="Chat options"
      visible={overlay === 'options'}
      onClose={closeOverlay}
    >
      <RowGroup>
        <ListRow icon={UserRound} title="View profile" onPress={openProfile} />
        {!partner.isBlocked && (
          <ListRow
            icon={Ban}
            tone="error"
            title="Block"
            requiresConnection
            onPress={() => setOverlay('block')}
          />
        )}
      </RowGroup>
      <Footnote icon={Flag}>To report a message to reception, tap it.</Footnote>
    </BottomSheet>
  );
}

function PartnerTitle({ partner }) {
  const { width } = useWindowDimensions();
  return (
    <Row gap="md" style={{ width: width - HEADER_BUTTONS_WIDTH }}>
      <Avatar member={partner} />
      <Column fill>
        <Text role="heading" variant="rowTitle" {...TITLE_LINE_PROPS}>
          {partner.name}
        </Text>
        <Caption {...TITLE_LINE_PROPS}>{partner.company}</Caption>
      </Column>
    </Row>
  );
}
