import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useIsGameLogged, useLifeSession, useLocalCounter } from '../../state/table/counter.js';
import { ResumeCard } from './ResumeCard.jsx';

/** The unfinished game on this phone, if there is one. */
export function LocalGameCard() {
  const { t } = useTranslation();
  const counter = useLocalCounter();
  const hasGame = useLifeSession(counter, Boolean);
  const isLogged = useIsGameLogged(counter);
  if (!hasGame || isLogged !== false) return null;
  return (
    <ResumeCard
      counter={counter}
      title={t('table.inProgress')}
      actionLabel={t('table.resume')}
      onPress={() => router.navigate('/counter')}
    />
  );
}
