import { useWatch } from 'react-hook-form';
import { z } from 'zod/v3';
import { useRecordUsage } from '../../../api/usage/usage';
import MemberField, {
  memberSchema,
} from '../../../components/accounts/members/MemberField';
import FormScreen from '../../../components/layout/FormScreen';
import CellRow from '../../../components/ui/CellRow';
import ChoiceField from '../../../components/ui/ChoiceField';
import DateField from '../../../components/ui/DateField';
import TextField from '../../../components/ui/TextField';
import { showSuccessToast } from '../../../components/ui/Toast';
import MemberServiceCard from '../../../components/usage/MemberServiceCard';
import {
  formatQuantityWithUnit,
  SERVICES,
} from '../../../components/usage/services';
import { useApiForm } from '../../../hooks/useApiForm';
import { useToday } from '../../../hooks/useCenterTime';
import { getMonthPart } from '../../../lib/dates';
import { buildOptionalText, quantitySchema } from '../../../lib/validation';

const SERVICE_OPTIONS = ['copies', 'guest_passes'].map(value => ({
  value,
  label: SERVICES[value].name,
  icon: SERVICES[value].icon,
}));

const schema = z.object({
  member: memberSchema,
  serviceCode: z.string(),
  quantity: quantitySchema.pipe(z.coerce.number().int('Enter a whole number')),
  occurredOn: z.string(),
  description: buildOptionalText(),
});

export default function RecordUsageScreen({ navigation, route }) {
  const today = useToday();
  const recordUsage = useRecordUsage();
  const form = useApiForm({
    schema,
    defaultValues: {
      member: route.params?.member ?? null,
      serviceCode: 'copies',
      quantity: '',
      occurredOn: today,
      description: '',
    },
    onSubmit: saveEntry,
  });
  const [selectedMember, serviceCode, occurredOn] = useWatch({
    control: form.control,
    name: ['member', 'serviceCode', 'occurredOn'],
  });
  const usageParams = {
    member: selectedMember,
    serviceCode,
    month: getMonthPart(occurredOn),
  };

  async function saveEntry({ member, ...entry }) {
    await recordUsage.mutateAsync({ memberId: member.id, ...entry });
    showSuccessToast(
      `${formatQuantityWithUnit(entry)} recorded for ${member.name}`,
    );
    navigation.goBack();
  }

  return (
    <FormScreen form={form} submitTitle="Record usage">
      <MemberField />
      <ChoiceField
        name="serviceCode"
        label="Service"
        options={SERVICE_OPTIONS}
      />
      <CellRow minWidth="minDateCell">
        <TextField
          name="quantity"
          label="Quantity"
          inputMode="numeric"
          nextField="description"
        />
        <DateField name="occurredOn" label="Date" maxDate={today} />
      </CellRow>
      <TextField
        name="description"
        label="Note"
        optional
        hint="The member sees this beside the entry."
        returnKeyType="done"
      />
      {selectedMember && (
        <MemberServiceCard
          {...usageParams}
          onPress={() => navigation.navigate('UsageEntries', usageParams)}
        />
      )}
    </FormScreen>
  );
}
