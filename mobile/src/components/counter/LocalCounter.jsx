import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../state/runtime.js';
import { useIsGameLogged } from '../../state/table/counter.js';
import { Button } from '../ui/Button.jsx';
import { useSheet } from '../ui/useSheet.js';
import { CounterBoard } from './CounterBoard.jsx';
import { CounterFrame } from './CounterFrame.jsx';
import { CounterMenu } from './CounterMenu.jsx';
import { FinalTotals } from './FinalTotals.jsx';
import { openLogPlay } from './openLogPlay.js';
import { returnToTable } from './ReturnToTable.jsx';

function LoggedGame({ counter }) {
  const { t } = useTranslation();
  return (
    <FinalTotals
      counter={counter}
      notice={{ icon: 'checkmark-circle', tone: 'success', title: t('table.result.logged') }}
      footer={
        <>
          <Button label={t('table.result.rematch')} icon="refresh" onPress={counter.restartGame} />
          <Button label={t('common.done')} variant="plain" onPress={returnToTable} />
        </>
      }
    />
  );
}

/** The game on this phone alone. It lasts until its play is saved. */
export function LocalCounter({ counter }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const menu = useSheet();
  const isLogged = useIsGameLogged(counter);
  if (isLogged) return <LoggedGame counter={counter} />;

  function endGame() {
    menu.close();
    openLogPlay(counter.store.getState().session, clock.now().getTime());
  }

  return (
    <CounterFrame>
      <CounterBoard counter={counter} onOpenMenu={menu.open} />
      <CounterMenu
        counter={counter}
        extraActions={[
          {
            icon: 'people-outline',
            label: t('rooms.open.title'),
            onPress: () => router.navigate('/room/new?from=counter'),
          },
        ]}
        onRestart={counter.restartGame}
        exitAction={{ label: t('table.menu.endGame'), icon: 'flag', onPress: endGame }}
        {...menu.props}
      />
    </CounterFrame>
  );
}
