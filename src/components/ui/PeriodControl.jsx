import SegmentedControl from './SegmentedControl';

const PERIODS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
];

export default function PeriodControl({ value, onChange }) {
  return (
    <SegmentedControl options={PERIODS} value={value} onChange={onChange} />
  );
}
