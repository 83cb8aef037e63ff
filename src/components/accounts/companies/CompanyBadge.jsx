import { StyleSheet } from 'react-native';
import { useToday } from '../../../hooks/useCenterTime';
import { formatDate } from '../../../lib/dates';
import { spacing } from '../../../theme/metrics';
import Badge from '../../ui/Badge';
import Row from '../../ui/Row';

/** Returns Badge's props, or null for a company that is neither joining nor leaving. */
export function getCompanyStatus({ memberCount, startDate, endDate }, today) {
  if (memberCount === 0) return { label: 'Former', tone: 'neutral' };
  if (endDate)
    return {
      label: `${endDate < today ? 'Left' : 'Leaves'} ${formatDate(endDate)}`,
      tone: 'warning',
    };
  if (startDate && startDate > today)
    return { label: `Starts ${formatDate(startDate)}`, tone: 'info' };
  return null;
}

/** The status on a line of its own. */
export default function CompanyBadge({ company }) {
  const status = getCompanyStatus(company, useToday());
  return (
    status && (
      <Row style={styles.row}>
        <Badge {...status} />
      </Row>
    )
  );
}

const styles = StyleSheet.create({ row: { marginTop: spacing.xs } });
