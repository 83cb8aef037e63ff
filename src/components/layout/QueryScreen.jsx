import QueryContent from './QueryContent';
import Screen from './Screen';

/** For a screen that cannot render without `query`. `children` maps its data to the screen. */
export default function QueryScreen({ query, children }) {
  if (query.data) return children(query.data);
  return (
    <Screen>
      <QueryContent query={query} />
    </Screen>
  );
}
