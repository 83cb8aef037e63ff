import ListRow from '../../ui/ListRow';
import CompanyAvatar from './CompanyAvatar';
import { describeCompany } from './companyLabels';

export default function CompanyRow({ company, ...rowProps }) {
  return (
    <ListRow
      leading={<CompanyAvatar company={company} />}
      title={company.name}
      subtitle={describeCompany(company)}
      {...rowProps}
    />
  );
}
