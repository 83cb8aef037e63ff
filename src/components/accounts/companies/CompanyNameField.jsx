import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useCompanies } from '../../../api/accounts/deskCompanies';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useHasPermission } from '../../../hooks/usePermissions';
import { MAX_SHORT_TEXT_LENGTH } from '../../../lib/validation';
import RefreshError from '../../layout/RefreshError';
import Callout from '../../ui/Callout';
import Column from '../../ui/Column';
import Field from '../../ui/Field';
import Icon from '../../ui/Icon';
import IconButton from '../../ui/IconButton';
import ListRow from '../../ui/ListRow';
import RowGroup from '../../ui/RowGroup';
import SectionLabel from '../../ui/SectionLabel';
import TextField from '../../ui/TextField';
import CompanyAvatar from './CompanyAvatar';
import CompanyBadge from './CompanyBadge';
import CompanyRow from './CompanyRow';

const MAX_SUGGESTION_COUNT = 3;

/** The form's `existingCompany`, or while that is null, the name of a new `company`. */
export default function CompanyNameField({ label, emptyHint, ...fieldProps }) {
  const { setValue } = useFormContext();
  const { errors } = useFormState({ name: 'company' });
  const [typedName, existingCompany] = useWatch({
    name: ['company', 'existingCompany'],
  });
  const searchText = useDebouncedValue(typedName.trim());
  const selectCompany = company =>
    setValue('existingCompany', company, { shouldDirty: true });

  if (existingCompany) {
    return (
      <Field
        label={label}
        hint="They share its invoice and its allowance."
        error={errors.company}
      >
        <RowGroup>
          <ListRow
            leading={<CompanyAvatar company={existingCompany} />}
            title={existingCompany.name}
            trailing={
              <IconButton
                icon={X}
                label="Choose another company"
                color="textMuted"
                onPress={() => selectCompany(null)}
              />
            }
          />
        </RowGroup>
      </Field>
    );
  }
  return (
    <Column gap="sm">
      <TextField
        name="company"
        label={label}
        hint={
          typedName.trim()
            ? 'This starts a new company, with its own invoices.'
            : emptyHint
        }
        autoCapitalize="words"
        maxLength={MAX_SHORT_TEXT_LENGTH}
        {...fieldProps}
      />
      {searchText !== '' && (
        <CompanySuggestions searchText={searchText} onSelect={selectCompany} />
      )}
    </Column>
  );
}

function CompanySuggestions({ searchText, onSelect }) {
  const companiesQuery = useCompanies(searchText, 'all');
  const hasBilling = useHasPermission('billing');
  const companies = companiesQuery.data?.items ?? [];
  if (companies.length === 0)
    return (
      <RefreshError
        query={companiesQuery}
        title="We couldn't look for this company"
      />
    );
  if (!hasBilling)
    return (
      <Callout
        tone="info"
        title={`Are they joining ${companies[0].name}?`}
        message="Then ask billing staff or an admin to invite them, so that they share its invoice."
      />
    );
  return (
    <>
      <SectionLabel title="Or add them to" />
      <RowGroup>
        {companies.slice(0, MAX_SUGGESTION_COUNT).map(company => (
          <CompanyRow
            key={company.id}
            company={company}
            trailing={<Icon icon={Plus} color="primary" />}
            onPress={() => onSelect(company)}
          >
            <CompanyBadge company={company} />
          </CompanyRow>
        ))}
      </RowGroup>
    </>
  );
}
