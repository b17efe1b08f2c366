import { useTranslation } from 'react-i18next';
import { useDeletePlay, usePlay } from '../../state/plays/plays.js';
import { useRuntime } from '../../state/runtime.js';
import { ConfirmSheet } from '../ui/ConfirmSheet.jsx';
import { IconButton } from '../ui/IconButton.jsx';
import { QueryView } from '../ui/QueryView.jsx';
import { Screen } from '../ui/Screen.jsx';
import { ScreenHeader } from '../ui/ScreenHeader.jsx';
import { useSheet } from '../ui/useSheet.js';
import { MissingPlay } from './MissingPlay.jsx';
import { PlayDetail } from './PlayDetail.jsx';
import { usePlayText } from './usePlayText.js';

/** One play, with the actions to share and to delete it. */
export function PlayPage({ playId, onDeleted }) {
  const { t } = useTranslation();
  const { services, showError } = useRuntime();
  const { buildShareText } = usePlayText();
  const deletePlay = useDeletePlay();
  // The deleted play stays on screen while the screen slides away.
  const query = usePlay(playId, { enabled: deletePlay.isIdle || deletePlay.isError });
  const deleteSheet = useSheet();

  const sharePlay = () => services.sharing.shareText(buildShareText(query.data)).catch(showError);

  return (
    <Screen>
      <ScreenHeader title={t('plays.detail.title')}>
        {query.data && (
          <>
            <IconButton icon="share-outline" label={t('common.share')} onPress={sharePlay} />
            <IconButton
              icon="trash-outline"
              label={t('plays.delete.action')}
              onPress={deleteSheet.open}
            />
          </>
        )}
      </ScreenHeader>
      <QueryView query={query}>
        {(play) => (play ? <PlayDetail play={play} /> : <MissingPlay />)}
      </QueryView>
      <ConfirmSheet
        {...deleteSheet.props}
        isDestructive
        title={t('plays.delete.title')}
        message={t('plays.delete.message')}
        confirmLabel={t('common.delete')}
        isLoading={deletePlay.isPending}
        onConfirm={() => deletePlay.mutate(playId, { onSuccess: onDeleted })}
      />
    </Screen>
  );
}
