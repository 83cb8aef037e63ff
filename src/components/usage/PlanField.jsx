import { useWatch } from 'react-hook-form';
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

/** The `planId` value of a Desk form. With `required`, "No plan" is not offered. */
export default function PlanField({ required = false }) {
  const { currency } = useCenter();
  const plansQuery = usePlans();
  const plans = plansQuery.data?.items ?? [];
  const planId = useWatch({ name: 'planId' });
  const archivedPlan = plans.find(plan => plan.archived && plan.id === planId);
  const planOptions = plans
    .filter(plan => !plan.archived)
    .map(plan => ({
      value: plan.id,
      label: plan.name,
      subtitle: `${formatMoney(plan.monthlyFee, currency)} a month`,
    }));
  return (
    <>
      <SelectField
        name="planId"
        label="Plan"
        placeholder={
          archivedPlan ? `${archivedPlan.name} (archived)` : 'Choose a plan'
        }
        options={required ? planOptions : [...planOptions, NO_PLAN_OPTION]}
      />
      <RefreshError query={plansQuery} title="We couldn't load the plans" />
    </>
  );
}
