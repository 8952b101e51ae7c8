import { useLanguage } from '../contexts/LanguageContext';
import { translateError } from '../utils/translateError';
import Notice from './Notice';

export default function ErrorNotice({ code }) {
  const { t } = useLanguage();
  return <Notice tone="error" {...translateError(t, code)} />;
}
