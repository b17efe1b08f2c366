import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { MissingPlay } from '../../../src/components/plays/MissingPlay.jsx';
import { PlayDetail } from '../../../src/components/plays/PlayDetail.jsx';
import { usePlayText } from '../../../src/components/plays/usePlayText.js';
import { ConfirmSheet } from '../../../src/components/ui/ConfirmSheet.jsx';
import { IconButton } from '../../../src/components/ui/IconButton.jsx';
import { navigateBack } from '../../../src/components/ui/navigateBack.js';
import { QueryView } from '../../../src/components/ui/QueryView.jsx';
import { Screen } from '../../../src/components/ui/Screen.jsx';
import { ScreenHeader } from '../../../src/components/ui/ScreenHeader.jsx';
import { useSheet } from '../../../src/components/ui/useSheet.js';
import { useDeletePlay, usePlay } from '../../../src/state/plays/plays.js';
import { useRuntime } from '../../../src/state/runtime.js';

export default function PlayScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const { services, showError } = useRuntime();
  const { buildShareText } = usePlayText();
  const deletePlay = useDeletePlay();
  // The deleted play stays on screen while the screen slides away.
  const query = usePlay(id, { enabled: deletePlay.isIdle || deletePlay.isError });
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
        onConfirm={() => deletePlay.mutate(id, { onSuccess: navigateBack })}
      />
    </Screen>
  );
}
