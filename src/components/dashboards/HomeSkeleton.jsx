import { sizes } from '../../theme/metrics';
import Skeleton from '../ui/Skeleton';

export default function HomeSkeleton() {
  return (
    <Skeleton
      blockHeights={[
        sizes.button,
        sizes.summaryCard,
        sizes.avatarLarge,
        sizes.thumbnail,
      ]}
      rowCount={3}
    />
  );
}
