// Each query on a screen reports when it was loaded, and the offline banner shows the oldest time.
import { createContext, use, useEffect, useState } from 'react';
import { useIsOnline } from '../../stores/connectivityStore';

export const DataAgeContext = createContext(() => {});

/** The timestamp of QueryScreen's record, which is loaded above the screen's frame. */
export const RecordAgeContext = createContext(null);

/** Returns the oldest reported timestamp, or null, and the value of DataAgeContext. */
export function useOldestUpdate() {
  const [reports, setReports] = useState([]);
  const timestamps = [
    use(RecordAgeContext),
    ...reports.map(report => report.updatedAt),
  ].filter(Boolean);
  return [timestamps.length > 0 ? Math.min(...timestamps) : null, setReports];
}

export function useReportDataAge({ data, dataUpdatedAt }) {
  const setReports = use(DataAgeContext);
  const isOnline = useIsOnline();
  const updatedAt = !isOnline && data !== undefined && dataUpdatedAt;
  useEffect(() => {
    if (!updatedAt) return undefined;
    const report = { updatedAt };
    setReports(reports => [...reports, report]);
    return () =>
      setReports(reports => reports.filter(other => other !== report));
  }, [setReports, updatedAt]);
}
