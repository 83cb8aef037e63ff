import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import { useCenter } from '../../../api/dashboards/home';
import { usePlans } from '../../../api/usage/deskPlans';
import QueryList from '../../../components/layout/QueryList';
import Screen from '../../../components/layout/Screen';
import Button from '../../../components/ui/Button';
import Caption from '../../../components/ui/Caption';
import EmptyState from '../../../components/ui/EmptyState';
import ListRow from '../../../components/ui/ListRow';
import Text from '../../../components/ui/Text';
import { formatQuantityWithUnit } from '../../../components/usage/services';
import { formatMoney } from '../../../lib/money';
import { formatCount } from '../../../lib/text';

const NO_BREAK_SPACE = '\u00a0';

function describeAllowances({ allowances }) {
  return allowances
    .map(({ serviceCode, included }) =>
      formatQuantityWithUnit({ serviceCode, quantity: included }),
    )
    .map(text => text.replaceAll(' ', NO_BREAK_SPACE))
    .join(', ');
}

export default function PlansScreen({ navigation }) {
  const { currency } = useCenter();
  const plansQuery = usePlans();
  return (
    <Screen
      footer={
        <Button
          title="New plan"
          icon={Plus}
          requiresConnection
          onPress={() => navigation.navigate('PlanEditor')}
        />
      }
    >
      <QueryList
        query={plansQuery}
        getSectionTitle={plan => (plan.archived ? 'Archived' : null)}
        renderItem={plan => (
          <ListRow
            title={plan.name}
            subtitle={formatCount(plan.memberCount, 'member')}
            onPress={() =>
              navigation.navigate('PlanEditor', { planId: plan.id })
            }
          >
            <Text
              variant="label"
              color={plan.archived ? 'textMuted' : 'primary'}
            >
              {formatMoney(plan.monthlyFee, currency)} a month
            </Text>
            <Caption>{describeAllowances(plan)}</Caption>
          </ListRow>
        )}
        emptyState={
          <EmptyState
            icon={Layers}
            title="No plans yet"
            message="A plan sets a member's monthly fee, what it includes and the price of extras."
          />
        }
      />
    </Screen>
  );
}
