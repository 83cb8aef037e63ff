import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { formatCount } from '../../../lib/text';
import { createStyleHook } from '../../../theme';
import { sizes, spacing } from '../../../theme/metrics';
import Avatar from '../../ui/Avatar';
import ListRow from '../../ui/ListRow';
import RowGroup from '../../ui/RowGroup';
import { formatMemberCount } from './companyLabels';

const MAX_AVATAR_COUNT = 3;

function describeBillingContacts({ members, billingEmail }) {
  const [contact, ...otherContacts] = members.filter(
    member => member.active && member.isBillingContact,
  );
  if (!contact)
    return billingEmail
      ? `Only ${billingEmail} gets the invoices`
      : 'No active billing contact';
  return otherContacts.length > 0
    ? `${contact.name} and ${formatCount(otherContacts.length, 'other')} get the invoices`
    : `${contact.name} gets the invoices`;
}

export default function CompanyMembersCard({ company }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const shownMembers = company.members
    .filter(member => member.active)
    .slice(0, MAX_AVATAR_COUNT);
  return (
    <RowGroup>
      <ListRow
        leading={
          shownMembers.length > 0 && (
            <View style={styles.avatars}>
              {shownMembers.map(member => (
                <Avatar
                  key={member.id}
                  member={member}
                  textVariant="micro"
                  style={styles.avatar}
                />
              ))}
            </View>
          )
        }
        title={formatMemberCount(company)}
        subtitle={describeBillingContacts(company)}
        onPress={() =>
          navigation.navigate('CompanyMembers', { companyId: company.id })
        }
      />
    </RowGroup>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  avatars: { flexDirection: 'row', paddingLeft: spacing.label },
  avatar: {
    width: sizes.logo,
    height: sizes.logo,
    marginLeft: -spacing.label,
    borderWidth: sizes.focusBorder,
    borderColor: colors.surface,
  },
}));
