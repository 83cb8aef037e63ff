import { useEffect } from 'react';
import { useDeviceServices } from '../contexts/deviceServices';
import { showSuccessToast } from '../hooks/toasts';
import { setRecoveredPhoto } from '../stores/recoveredPhotoStore';

/** Keeps a recovered photo until the session ends. PhotoSourceButtons offers it. */
export function useRecoveredPhotoListener() {
  const { photoPicker, crashReporter } = useDeviceServices();
  useEffect(() => {
    photoPicker.recoverPhoto().then(photo => {
      if (!photo) return;
      setRecoveredPhoto(photo);
      showSuccessToast(
        'Portico restarted, but kept your photo. Go back to add it.',
      );
    }, crashReporter.reportError);
    return () => setRecoveredPhoto(null);
  }, [photoPicker, crashReporter]);
}
