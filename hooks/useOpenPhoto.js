import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { isOnPhone } from '../models/photo';

/** Returns `openPhoto(photo)`, which shows the Editor, or the details of a camera-only photo. */
export function useOpenPhoto() {
  const navigation = useNavigation();
  return useCallback(
    (photo) =>
      navigation.navigate(isOnPhone(photo) ? 'Editor' : 'CameraPhotoDetail', { photoId: photo.id }),
    [navigation],
  );
}
