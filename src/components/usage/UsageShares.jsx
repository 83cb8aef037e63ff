import { StyleSheet } from 'react-native';
import { useCurrentMember } from '../../api/dashboards/home';
import { sizes } from '../../theme/metrics';
import Avatar from '../ui/Avatar';
import Caption from '../ui/Caption';
import Column from '../ui/Column';
import Divider from '../ui/Divider';
import Row from '../ui/Row';
import Text from '../ui/Text';
import { formatQuantity } from './services';

const MAX_ROW_COUNT = 5;

/** Who used how much of one service, as far as the viewer may see. Renders nothing for a company of one. */
export default function UsageShares({ usage, service }) {
  const { serviceCode } = service;
  const viewerId = useCurrentMember().id;
  const shares = usage.shares.filter(
    share => share.serviceCode === serviceCode,
  );
  const isShared = usage.memberCount > 1 || shares.length > 1;
  // Such a share would only repeat the card's total.
  const isAllOwnUsage =
    shares[0]?.memberId === viewerId && shares[0].used === service.used;
  if (!isShared || shares.length === 0 || isAllOwnUsage) return null;
  return (
    <>
      <Divider />
      {shares.slice(0, MAX_ROW_COUNT).map(({ memberId, memberName, used }) => (
        <Row key={memberId}>
          <Avatar
            member={{ id: memberId, name: memberName }}
            textVariant="badge"
            style={styles.avatar}
          />
          <Column fill>
            <Text>{memberId === viewerId ? 'You' : memberName}</Text>
          </Column>
          <Text variant="label">{formatQuantity(serviceCode, used)}</Text>
        </Row>
      ))}
      {shares.length > MAX_ROW_COUNT && (
        <Caption>{`And ${shares.length - MAX_ROW_COUNT} more`}</Caption>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  avatar: { width: sizes.avatarSmall, height: sizes.avatarSmall },
});
