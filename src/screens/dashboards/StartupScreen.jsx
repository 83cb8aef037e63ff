import { SafeAreaView } from 'react-native-safe-area-context';
import { useHome } from '../../api/dashboards/home';
import QueryFallback from '../../components/layout/QueryFallback';
import ScrollContent from '../../components/layout/ScrollContent';
import Button from '../../components/ui/Button';
import Skeleton from '../../components/ui/Skeleton';
import { useIsOnline } from '../../stores/connectivityStore';
import { endSession } from '../../stores/sessionStore';
import { createStyleHook } from '../../theme';
import { sizes } from '../../theme/metrics';

const BLOCK_HEIGHTS = [
  sizes.button,
  sizes.summaryCard,
  sizes.avatarLarge,
  sizes.thumbnail,
];

/** Stands in for the tabs until the first Home response of a session arrives. */
export default function StartupScreen() {
  const styles = useStyles();
  const homeQuery = useHome();
  const isOnline = useIsOnline();
  return (
    <SafeAreaView edges={['top']} style={styles.screen}>
      <ScrollContent>
        <QueryFallback
          query={homeQuery}
          skeleton={<Skeleton blockHeights={BLOCK_HEIGHTS} rowCount={3} />}
        />
        {(homeQuery.isError || !isOnline) && (
          <Button title="Sign out" variant="text" onPress={endSession} />
        )}
      </ScrollContent>
    </SafeAreaView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
