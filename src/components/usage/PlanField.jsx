import { useCenter } from '../../api/dashboards/home';
import { usePlans } from '../../api/usage/deskPlans';
import { formatMoney } from '../../lib/money';
import RefreshError from '../layout/RefreshError';
import SelectField from '../ui/SelectField';

const NO_PLAN_OPTION = {
  value: null,
  label: 'No plan',
  subtitle: "Shares the company's allowance, if it has one",
};

/** The `planId` value of a Desk form. With `member`, it omits "No plan", and offers their plan even if archived. */
export default function PlanField({ member }) {
  const { currency } = useCenter();
  const plansQuery = usePlans();
  const planOptions = (plansQuery.data?.items ?? [])
    .filter(plan => !plan.archived || plan.id === member?.planId)
    .map(plan => ({
      value: plan.id,
      label: plan.archived ? `${plan.name} (archived)` : plan.name,
      subtitle: `${formatMoney(plan.monthlyFee, currency)} a month`,
    }));
  return (
    <>
      <SelectField
        name="planId"
        label="Plan"
        placeholder="Choose a plan"
        options={member ? planOptions : [...planOptions, NO_PLAN_OPTION]}
      />
      <RefreshError query={plansQuery} title="We couldn't load the plans" />
    </>
  );
}
