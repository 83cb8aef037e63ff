import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import { useCenter } from '../../../api/dashboards/home';
import { usePlans } from '../../../api/usage/deskPlans';
import QueryList from '../../../components/layout/QueryList';
import Screen from '../../../components/layout/Screen';
import Button from '../../../components/ui/Button';
import Caption from '../../../components/ui/Caption';
import Column from '../../../components/ui/Column';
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

function formatSectionTitle({ archived }, plans) {
  const planCount = plans.filter(plan => plan.archived === archived).length;
  return `${archived ? 'Archived' : 'Offered'} · ${planCount}`;
}

export default function PlansScreen({ navigation }) {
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
        getSectionTitle={plan =>
          formatSectionTitle(plan, plansQuery.data.items)
        }
        renderItem={plan => (
          <PlanRow
            plan={plan}
            onPress={() =>
              navigation.navigate('PlanEditor', { planId: plan.id })
            }
          />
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

function PlanRow({ plan, onPress }) {
  const { currency } = useCenter();
  return (
    <ListRow
      title={plan.name}
      subtitle={formatCount(plan.memberCount, 'member')}
      trailing={
        <Column align="flex-end">
          <Text variant="rowTitle" color={plan.archived ? 'textMuted' : 'text'}>
            {formatMoney(plan.monthlyFee, currency)}
          </Text>
          <Caption>a month</Caption>
        </Column>
      }
      onPress={onPress}
    >
      <Caption>{describeAllowances(plan)}</Caption>
    </ListRow>
  );
}
