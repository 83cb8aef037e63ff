import { useState } from 'react';
import { useToday } from '../../hooks/useCenterTime';
import { useLastBookableDate } from './useLastBookableDate';

/** State for a DateStrip. The date is always a bookable one, though a screen can stay open past midnight. */
export function useSelectedDate(initialDate) {
  const today = useToday();
  const lastBookableDate = useLastBookableDate();
  const [chosenDate, setDate] = useState(initialDate ?? today);
  const upcomingDate = chosenDate < today ? today : chosenDate;
  const date =
    upcomingDate > lastBookableDate ? lastBookableDate : upcomingDate;
  return { date, lastBookableDate, setDate };
}
