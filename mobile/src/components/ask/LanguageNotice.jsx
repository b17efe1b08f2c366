import { useTranslation } from 'react-i18next';
import { getBaseLanguage } from '../../lib/language.js';
import { listPreferredRulebooks } from '../../lib/rulebooks.js';
import { Notice } from '../ui/Notice.jsx';

/** Names the language of `rulebooks` when none is in the user's. */
export function LanguageNotice({ rulebooks }) {
  const { t, i18n } = useTranslation();
  const [rulebook] = listPreferredRulebooks(rulebooks, i18n.language);
  if (!rulebook?.lang || rulebook.lang === getBaseLanguage(i18n.language)) return null;

  const language = t(`rulebooks.languages.${rulebook.lang}`, { defaultValue: rulebook.lang });
  return (
    <Notice
      icon="language-outline"
      title={t('ask.otherLanguage.title', { language })}
      message={t('ask.otherLanguage.message', { language })}
    />
  );
}
