import { useFormField } from '../../../hooks/useFormField';
import BottomSheet from '../../ui/BottomSheet';
import PickerField from '../../ui/PickerField';
import CompanyAvatar from './CompanyAvatar';
import { describeCompany } from './companyLabels';
import CompanySearch from './CompanySearch';

/** The `company` value of a Desk form: a row of the company list, or null. */
export default function CompanyField({ label }) {
  const { field, fieldState } = useFormField(
    'company',
    label,
    ({ name }) => name,
  );
  const company = field.value;
  return (
    <PickerField
      label={label}
      placeholder="Choose a company"
      leading={company && <CompanyAvatar company={company} />}
      title={company?.name}
      subtitle={company && describeCompany(company)}
      error={fieldState.error}
    >
      {sheet => (
        <BottomSheet title="Choose a company" tall {...sheet}>
          <CompanySearch
            onSelect={selectedCompany => {
              field.onChange(selectedCompany);
              sheet.onClose();
            }}
          />
        </BottomSheet>
      )}
    </PickerField>
  );
}
