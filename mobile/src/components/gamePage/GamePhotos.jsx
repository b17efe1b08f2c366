import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGamePhotos } from '../../state/gameDetails.js';
import { createThemedStyles, radii, spacing } from '../../theme/index.js';
import { ChipRow } from '../ui/ChipRow.jsx';
import { PhotoViewer } from '../ui/PhotoViewer.jsx';
import { PressableScale } from '../ui/PressableScale.jsx';
import { SectionHeader } from '../ui/SectionHeader.jsx';

const THUMBNAIL_SIZE = 120;

/** The community's photos of a game. They are not stored, so the section is absent offline. */
export function GamePhotos({ gameId }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data: photos = [] } = useGamePhotos(gameId);
  const [openIndex, setOpenIndex] = useState(null);

  if (photos.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionHeader title={t('games.page.photos')} detail={t('games.page.photoSource')} />
      <ChipRow isInsideMargin>
        {photos.map((photo, index) => (
          <PressableScale
            key={photo.id}
            aria-label={t('common.photoViewer.position', {
              number: index + 1,
              total: photos.length,
            })}
            accessibilityHint={photo.caption}
            onPress={() => setOpenIndex(index)}
          >
            <Image source={photo.thumbnailUri} accessibilityLabel="" style={styles.thumbnail} />
          </PressableScale>
        ))}
      </ChipRow>
      <PhotoViewer photos={photos} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: { gap: spacing.xs },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.primarySubtle,
  },
}));
