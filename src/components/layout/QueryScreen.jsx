import { RecordAgeContext } from './dataAge';
import QueryContent from './QueryContent';
import Screen from './Screen';

/** For a screen that cannot render without `query`. `children` maps its data to the screen. */
export default function QueryScreen({ query, children }) {
  if (query.data)
    return (
      <RecordAgeContext value={query.dataUpdatedAt}>
        {children(query.data)}
      </RecordAgeContext>
    );
  return (
    <Screen>
      <QueryContent query={query} />
    </Screen>
  );
}
