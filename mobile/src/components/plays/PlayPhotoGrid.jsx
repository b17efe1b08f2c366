import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getPhotoPath } from '../../lib/plays/playRecord.js';
import { useServices } from '../../state/runtime.js';
import { radii, spacing } from '../../theme/index.js';
import { PhotoViewer } from '../ui/PhotoViewer.jsx';
import { PressableScale } from '../ui/PressableScale.jsx';
import { PlayPhoto } from './PlayPhoto.jsx';

/** A row of a play's photos. Each opens the viewer. */
export function PlayPhotoGrid({ photoIds }) {
  const { t } = useTranslation();
  const { files } = useServices();
  const [openIndex, setOpenIndex] = useState(null);
  const total = photoIds.length;
  return (
    <View style={styles.grid}>
      {photoIds.map((photoId, index) => (
        <PressableScale
          key={photoId}
          aria-label={t('common.photoViewer.position', { number: index + 1, total })}
          onPress={() => setOpenIndex(index)}
          style={[styles.tile, total === 1 && styles.onlyTile]}
        >
          <PlayPhoto photoId={photoId} />
        </PressableScale>
      ))}
      <PhotoViewer
        photos={photoIds.map((photoId) => ({ uri: files.getUri(getPhotoPath(photoId)) }))}
        initialIndex={openIndex}
        onClose={() => setOpenIndex(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1, aspectRatio: 1, borderRadius: radii.thumbnail, overflow: 'hidden' },
  onlyTile: { aspectRatio: 3 / 2, borderRadius: radii.card },
});
