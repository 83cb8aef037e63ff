import { useNavigation } from '@react-navigation/native';
import CompanyAvatar from '../../accounts/companies/CompanyAvatar';
import ListRow from '../../ui/ListRow';
import RowGroup from '../../ui/RowGroup';

/** Names a document's company for staff, and opens its page. */
export default function CompanyLinkCard({ company, subtitle }) {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        leading={<CompanyAvatar company={company} />}
        title={company.name}
        subtitle={subtitle}
        onPress={() =>
          navigation.navigate('DeskCompany', { companyId: company.id })
        }
      />
    </RowGroup>
  );
}
