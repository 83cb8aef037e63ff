import { useCompany } from '../../../api/accounts/deskCompanies';
import QueryScreen from '../../layout/QueryScreen';

/** Passes `children` the company with `companyId` once it has loaded, or null if there is no id. */
export default function CompanyLoader({ companyId, children }) {
  const companyQuery = useCompany(companyId);
  if (!companyId) return children(null);
  return <QueryScreen query={companyQuery}>{children}</QueryScreen>;
}
