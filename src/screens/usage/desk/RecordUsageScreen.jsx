import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { z } from 'zod/v3';
import { useMemberUsage, useRecordUsage } from '../../../api/usage/deskUsage';
import MemberField, {
  memberSchema,
} from '../../../components/accounts/members/MemberField';
import MemberLoader from '../../../components/accounts/members/MemberLoader';
import FormScreen from '../../../components/layout/FormScreen';
import CellRow from '../../../components/ui/CellRow';
import ChoiceField from '../../../components/ui/ChoiceField';
import DateField from '../../../components/ui/DateField';
import TextField from '../../../components/ui/TextField';
import ServiceCard from '../../../components/usage/ServiceCard';
import {
  SERVICES,
  formatQuantityWithUnit,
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

export default function RecordUsageScreen({ route }) {
  return (
    <MemberLoader memberId={route.params?.memberId}>
      {member => <UsageForm initialMember={member} />}
    </MemberLoader>
  );
}

function UsageForm({ initialMember }) {
  const navigation = useNavigation();
  const today = useToday();
  const recordUsage = useRecordUsage();
  const form = useApiForm({
    schema,
    defaultValues: {
      member: initialMember,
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
  const memberId = selectedMember?.id;
  const month = getMonthPart(occurredOn);
  const usage = useMemberUsage(memberId, month).data;

  async function saveEntry({ member, ...entry }) {
    await recordUsage.mutateAsync({ memberId: member.id, ...entry });
    return `${formatQuantityWithUnit(entry)} recorded for ${member.name}`;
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
      {usage && (
        <ServiceCard
          usage={usage}
          serviceCode={serviceCode}
          onPress={() =>
            navigation.navigate('DeskUsageEntries', {
              companyId: usage.company.id,
              month,
              serviceCode,
            })
          }
        />
      )}
    </FormScreen>
  );
}
