import { useToday } from '../../../hooks/useCenterTime';
import { formatMonthAndYear, getDatePart } from '../../../lib/dates';
import { joinDetails } from '../../../lib/text';
import Caption from '../../ui/Caption';
import Column from '../../ui/Column';
import Row from '../../ui/Row';
import Text from '../../ui/Text';
import CompanyAvatar from './CompanyAvatar';
import CompanyBadge from './CompanyBadge';
import { formatOffice } from './companyLabels';

export default function CompanyHeader({ company }) {
  const today = useToday();
  const firstDate = company.startDate ?? getDatePart(company.createdAt);
  const details = joinDetails(
    formatOffice(company),
    firstDate <= today && `Since ${formatMonthAndYear(firstDate)}`,
  );
  return (
    <Row gap="md">
      <CompanyAvatar company={company} large />
      <Column fill>
        <Text role="heading" variant="heading">
          {company.name}
        </Text>
        {details !== '' && <Caption>{details}</Caption>}
        <CompanyBadge company={company} />
      </Column>
    </Row>
  );
}
