import { useNavigation } from '@react-navigation/native';
import ListRow from '../../ui/ListRow';
import RowGroup from '../../ui/RowGroup';
import SectionLabel from '../../ui/SectionLabel';
import SubscriptionRow from './SubscriptionRow';

export default function SubscriptionSection({
  company: { id: companyId, subscriptions },
}) {
  const navigation = useNavigation();
  return (
    <>
      <SectionLabel
        title="Every month"
        actionTitle="Add"
        aria-label="Add a monthly item"
        requiresConnection
        onAction={() => navigation.navigate('NewMonthlyItem', { companyId })}
      />
      <RowGroup>
        {subscriptions.map(subscription => (
          <SubscriptionRow
            key={subscription.id}
            subscription={subscription}
            onPress={() =>
              navigation.navigate('EditSubscription', {
                companyId,
                subscriptionId: subscription.id,
              })
            }
          />
        ))}
        {subscriptions.length === 0 && (
          <ListRow
            title="No plan or monthly item"
            subtitle="Add parking or a discount here, and a plan on a person's page."
          />
        )}
      </RowGroup>
    </>
  );
}
