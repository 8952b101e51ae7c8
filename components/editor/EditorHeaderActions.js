import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../../contexts/LanguageContext';
import { useStoreValue } from '../../hooks/useStoreValue';
import { getCurrentEdit, isEdited } from '../../models/editorState';
import { spacing } from '../../theme';
import { showToast } from '../../utils/toast';
import HeaderButton from '../HeaderButton';
import IconButton from '../IconButton';

export default function EditorHeaderActions({ store, isReady, onShowInfo }) {
  const { t } = useLanguage();
  const hasEdits = useStoreValue(store, isEdited);
  const hideUndoToastRef = useRef(null);

  // Once the Editor has closed, nothing saves a change to `store`.
  useEffect(() => () => hideUndoToastRef.current?.(), []);

  function handleReset() {
    const previousEdit = getCurrentEdit(store.getState());
    store.changeEdit(store.getState().defaultEdit);
    hideUndoToastRef.current = showToast(t('editor.resetDone'), {
      label: t('editor.undo'),
      onPress: () => store.changeEdit(previousEdit),
    });
  }

  return (
    <View style={styles.actions}>
      <IconButton
        icon="information-circle-outline"
        label={t('photoInfo.title')}
        style={styles.info}
        onPress={onShowInfo}
      />
      <HeaderButton
        label={t('editor.reset')}
        isDisabled={!isReady || !hasEdits}
        onPress={handleReset}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center' },
  info: { marginEnd: -spacing.md },
});
