import { create } from 'zustand';

/** A photo whose form was lost because Android closed the app behind the camera. */
export const useRecoveredPhotoStore = create(() => ({ photo: null }));

export function setRecoveredPhoto(photo) {
  useRecoveredPhotoStore.setState({ photo });
}
