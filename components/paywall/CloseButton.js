import { useNavigation } from '@react-navigation/native';

import { useLanguage } from '../../contexts/LanguageContext';
import IconButton from '../IconButton';

/** Dismisses a modal screen, whose header has no back button on iOS. */
export default function CloseButton() {
  const { t } = useLanguage();
  const navigation = useNavigation();

  function handleClose() {
    // The second tap of a double tap would also close the screen below.
    if (navigation.isFocused()) navigation.goBack();
  }

  return <IconButton icon="close" size={26} label={t('common.close')} onPress={handleClose} />;
}
