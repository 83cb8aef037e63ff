import { useUsage } from '../../api/usage/usage';
import ServiceCard from './ServiceCard';

/** Loads the card of one service. It supplements its screen, so it shows nothing until it has data. */
export default function MemberServiceCard({
  member,
  month,
  serviceCode,
  onPress,
}) {
  const service = useUsage(month, member).data?.services.find(
    candidate => candidate.serviceCode === serviceCode,
  );
  return service ? (
    <ServiceCard service={service} month={month} onPress={onPress} />
  ) : null;
}
