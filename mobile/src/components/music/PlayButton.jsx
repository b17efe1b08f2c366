import { useTranslation } from 'react-i18next';
import { useMusicPlayer } from '../../state/music/player.js';
import { createThemedStyles, radii, sizes } from '../../theme/index.js';
import { Icon } from '../ui/Icon.jsx';
import { PressableScale } from '../ui/PressableScale.jsx';

const PRIMARY_SIZE = 72;

export function PlayButton({ isPlaying, isPrimary = false }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { pauseMusic, resumeMusic } = useMusicPlayer();
  return (
    <PressableScale
      aria-label={isPlaying ? t('music.pause') : t('music.play')}
      onPress={isPlaying ? pauseMusic : resumeMusic}
      style={[styles.button, isPrimary && styles.primary]}
    >
      <Icon
        name={isPlaying ? 'pause' : 'play'}
        size={isPrimary ? 34 : 24}
        color={isPrimary ? 'textOnPrimary' : 'textPrimary'}
        style={!isPlaying && styles.triangle}
      />
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
  },
  primary: { width: PRIMARY_SIZE, height: PRIMARY_SIZE, backgroundColor: colors.primary },
  // Centres the triangle optically.
  triangle: { marginLeft: 3 },
}));
