import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PLAY_LIMITS } from '../../lib/plays/playRecord.js';
import { usePhotoSources } from '../../state/plays/photoSources.js';
import { useRuntime } from '../../state/runtime.js';
import { createThemedStyles, radii, sizes, spacing } from '../../theme/index.js';
import { PlayPhoto } from '../plays/PlayPhoto.jsx';
import { Button } from '../ui/Button.jsx';
import { ButtonRow } from '../ui/ButtonRow.jsx';
import { Icon } from '../ui/Icon.jsx';
import { Notice } from '../ui/Notice.jsx';
import { PressableScale } from '../ui/PressableScale.jsx';
import { useSheet } from '../ui/useSheet.js';
import { CameraSheet } from './CameraSheet.jsx';
import { FieldGroup } from './FieldGroup.jsx';

function PhotoSlot({ photoId, index, onRemove }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!photoId) return <View style={[styles.slot, styles.emptySlot]} />;
  return (
    <View style={styles.slot}>
      <PlayPhoto photoId={photoId} />
      <PressableScale
        aria-label={t('plays.photos.remove', { number: index + 1 })}
        onPress={() => onRemove(photoId)}
        style={styles.removeButton}
      >
        <View style={styles.removeBadge}>
          <Icon name="close" size={16} />
        </View>
      </PressableScale>
    </View>
  );
}

/** @param {{ storePhotos: object }} props The mutation of useStorePhotos. */
export function PhotosField({ control, storePhotos }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { services, showError } = useRuntime();
  const { hasCamera, hasLibrary, requestCamera } = usePhotoSources();
  const { value: photoIds, onChange } = useController({ control, name: 'photoIds' }).field;
  const cameraSheet = useSheet();
  const freeSlotCount = PLAY_LIMITS.photoCount - photoIds.length;
  const buttonProps = {
    variant: 'outline',
    isCompact: true,
    isLoading: storePhotos.isPending,
    disabled: freeSlotCount === 0,
  };

  async function openCamera() {
    if (await requestCamera()) cameraSheet.open();
    else services.toast.show({ tone: 'danger', message: t('plays.photos.cameraDenied') });
  }

  return (
    <FieldGroup
      label={t('plays.field.photos')}
      detail={t('plays.photos.usage', { used: photoIds.length, limit: PLAY_LIMITS.photoCount })}
    >
      {photoIds.length > 0 && (
        <View style={styles.slots}>
          {Array.from({ length: PLAY_LIMITS.photoCount }, (_, index) => (
            <PhotoSlot
              key={photoIds[index] ?? index}
              photoId={photoIds[index]}
              index={index}
              onRemove={(removedId) => onChange(photoIds.filter((id) => id !== removedId))}
            />
          ))}
        </View>
      )}
      <ButtonRow>
        {hasCamera && (
          <Button
            {...buttonProps}
            icon="camera-outline"
            label={t('plays.photos.take')}
            onPress={() => openCamera().catch(showError)}
          />
        )}
        {hasLibrary && (
          <Button
            {...buttonProps}
            icon="images-outline"
            label={t('plays.photos.add')}
            onPress={() => storePhotos.mutate(() => services.photos.pickFromLibrary(freeSlotCount))}
          />
        )}
      </ButtonRow>
      {!hasCamera && !hasLibrary && (
        <Notice
          icon="images-outline"
          title={t('plays.photos.deniedTitle')}
          message={t('plays.photos.deniedMessage')}
          action={{ label: t('common.openSettings'), onPress: services.links.openSystemSettings }}
        />
      )}
      <CameraSheet {...cameraSheet.props} onCapture={(uri) => storePhotos.mutate(() => [uri])} />
    </FieldGroup>
  );
}

const useStyles = createThemedStyles((colors) => ({
  slots: { flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.xs },
  slot: { flex: 1, aspectRatio: 1, borderRadius: radii.thumbnail, overflow: 'hidden' },
  emptySlot: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.border },
  removeButton: {
    alignSelf: 'flex-end',
    alignItems: 'flex-end',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: spacing.xs,
  },
  removeBadge: { padding: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.surface },
}));
