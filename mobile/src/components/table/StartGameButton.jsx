import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useIsGameLogged, useLifeSession, useLocalCounter } from '../../state/table/counter.js';
import { useNamedSetup } from '../../state/table/setup.js';
import { Button } from '../ui/Button.jsx';
import { ConfirmSheet } from '../ui/ConfirmSheet.jsx';
import { useSheet } from '../ui/useSheet.js';

/** Starts a game at the remembered table. It asks before replacing totals that were not logged. */
export function StartGameButton() {
  const { t } = useTranslation();
  const setup = useNamedSetup();
  const counter = useLocalCounter();
  const hasChanges = useLifeSession(counter, (session) => session.changes.length > 0);
  const isLogged = useIsGameLogged(counter);
  const confirmation = useSheet();

  function startGame() {
    confirmation.close();
    counter.startGame(setup);
    router.navigate('/counter');
  }

  return (
    <>
      <Button
        label={t('table.setup.start')}
        icon="play"
        onPress={hasChanges && !isLogged ? confirmation.open : startGame}
      />
      <ConfirmSheet
        title={t('table.replace.title')}
        message={t('table.replace.message')}
        confirmLabel={t('table.replace.confirm')}
        isDestructive
        onConfirm={startGame}
        {...confirmation.props}
      />
    </>
  );
}
