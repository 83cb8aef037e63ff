import { useNavigation } from '@react-navigation/native';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../../theme';
import Column from './Column';
import EmptyState from './EmptyState';
import ZoomablePhoto from './ZoomablePhoto';

/** One photo at full size, with its loading and error states. */
export default function PhotoViewer({ photoUrl, label }) {
  const { colors } = useTheme();
  const [status, setStatus] = useState('loading');
  const navigation = useNavigation();

  // From iOS 26, a swipe anywhere goes back, which competes with panning the photo.
  useEffect(() => {
    navigation.setOptions({ fullScreenGestureEnabled: false });
  }, [navigation]);

  if (status === 'failed') {
    return (
      <EmptyState
        icon={ImageOff}
        tone="error"
        title="We couldn't load this photo"
        message="Check your connection and try again."
        action={{ title: 'Retry', onPress: () => setStatus('loading') }}
      />
    );
  }
  return (
    <Column fill>
      {status === 'loading' && (
        <ActivityIndicator
          aria-label="Loading"
          color={colors.primary}
          style={StyleSheet.absoluteFill}
        />
      )}
      <ZoomablePhoto
        photoUrl={photoUrl}
        accessibilityLabel={label}
        onLoad={() => setStatus('loaded')}
        onError={() => setStatus('failed')}
      />
    </Column>
  );
}
