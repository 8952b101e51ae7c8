import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Gallery's selection. `selectedIds` is null outside selection mode, which Back also ends. */
export function useSelection() {
  const [selectedIds, setSelectedIds] = useState(null);
  const isSelecting = selectedIds !== null;

  /** Deselects `photoIds` if all of them are selected, and otherwise selects them. */
  const togglePhotos = useCallback((photoIds) => {
    setSelectedIds((previousIds) => {
      const ids = new Set(previousIds);
      const areAllSelected = photoIds.every((id) => ids.has(id));
      photoIds.forEach((id) => (areAllSelected ? ids.delete(id) : ids.add(id)));
      return ids;
    });
  }, []);

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  return {
    selectedIds,
    isSelecting,
    togglePhotos,
    startSelection: () => setSelectedIds(new Set()),
    endSelection: () => setSelectedIds(null),
  };
}
