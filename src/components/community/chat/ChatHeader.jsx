import { useNavigation } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import { memo, useLayoutEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { sizes, spacing } from '../../../theme/metrics';
import ScreenMenu from '../../layout/ScreenMenu';
import Avatar from '../../ui/Avatar';
import Caption from '../../ui/Caption';
import Column from '../../ui/Column';
import Row from '../../ui/Row';
import Text from '../../ui/Text';
import { useBlockAction } from '../useBlockAction';

// The native header does not limit a custom title to the space between its two buttons.
const HEADER_BUTTONS_WIDTH = 2 * (sizes.touchTarget + spacing.xl);
const TITLE_LINE_PROPS = { numberOfLines: 1, compact: true };

/** Puts the partner and the menu in the stack's header. */
function ChatHeader({ partner }) {
  const navigation = useNavigation();
  const blockAction = useBlockAction(partner);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerTitle: () => <PartnerTitle partner={partner} />,
    });
    return () => navigation.setOptions({ headerTitle: undefined });
  }, [navigation, partner]);

  const profileAction = {
    title: 'View profile',
    icon: UserRound,
    onPress: () =>
      navigation.navigate(
        'MemberProfile',
        { memberId: partner.id },
        { pop: true },
      ),
  };
  return (
    <ScreenMenu title={partner.name} actions={[profileAction, blockAction]} />
  );
}

// Each render of the menu redraws the header, and the screen renders for every message.
export default memo(ChatHeader);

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
