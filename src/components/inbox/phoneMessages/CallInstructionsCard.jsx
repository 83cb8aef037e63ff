import { useNavigation } from '@react-navigation/native';
import Headset from 'lucide-react-native/icons/headset';
import { describeInstructions } from '../../../lib/phoneMessages';
import Card from '../../ui/Card';
import IconTile from '../../ui/IconTile';
import ListRow from '../../ui/ListRow';
import Text from '../../ui/Text';

export default function CallInstructionsCard({ instructions }) {
  const navigation = useNavigation();
  return (
    <Card padded={false}>
      <ListRow
        leading={<IconTile icon={Headset} />}
        title={describeInstructions(instructions)}
        onPress={() => navigation.navigate('CallInstructions')}
      >
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {instructions.text}
        </Text>
      </ListRow>
    </Card>
  );
}
