import { SafeAreaView } from 'react-native-safe-area-context';
import { useHome } from '../../api/dashboards/home';
import HomeSkeleton from '../../components/dashboards/HomeSkeleton';
import QueryFallback from '../../components/layout/QueryFallback';
import ScrollContent from '../../components/layout/ScrollContent';
import { createStyleHook } from '../../theme';

/** Stands in for the tabs until the first Home response of a session arrives. */
export default function StartupScreen() {
  const styles = useStyles();
  const homeQuery = useHome();
  return (
    <SafeAreaView edges={['top']} style={styles.screen}>
      <ScrollContent>
        <QueryFallback query={homeQuery} skeleton={<HomeSkeleton />} />
      </ScrollContent>
    </SafeAreaView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
