import { useUpdateCompany } from '../../../api/accounts/deskCompanies';
import EndDateForm from '../../../components/accounts/charges/EndDateForm';
import CompanyHeader from '../../../components/accounts/companies/CompanyHeader';
import CompanyLoader from '../../../components/accounts/companies/CompanyLoader';

export default function CompanyEndDateScreen({ route }) {
  const { companyId } = route.params;
  const updateCompany = useUpdateCompany(companyId);
  return (
    <CompanyLoader companyId={companyId}>
      {company => (
        <EndDateForm
          record={company}
          changeKind="companyUpdate"
          mutation={updateCompany}
          header={<CompanyHeader company={company} />}
          hint="No plan or monthly item is charged after this day. Its people can sign in and pay until you deactivate them."
        />
      )}
    </CompanyLoader>
  );
}
