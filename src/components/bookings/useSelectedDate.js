import { useState } from 'react';
import { useToday } from '../../hooks/useCenterTime';

/** State for a DateStrip. The date is never before today, though a screen can stay open past midnight. */
export function useSelectedDate(initialDate) {
  const today = useToday();
  const [date, setDate] = useState(initialDate ?? today);
  return [date < today ? today : date, setDate];
}
