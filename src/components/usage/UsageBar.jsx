import ShareBar from '../ui/ShareBar';

export default function UsageBar({ service }) {
  const { included, remaining, overageQuantity } = service;
  const total = included + overageQuantity;
  return (
    <ShareBar
      segments={[
        { color: 'accent', fraction: (included - remaining) / total },
        { color: 'overage', fraction: overageQuantity / total },
      ]}
    />
  );
}
