import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../state/runtime.js';
import { createThemedStyles, radii, sizes, spacing } from '../../theme/index.js';
import { IconButton } from '../ui/IconButton.jsx';
import { Sheet } from '../ui/Sheet.jsx';

const SHUTTER_SIZE = 72;

function Viewfinder({ onCapture, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { services, showError } = useRuntime();
  const { Preview, capturePhoto } = services.camera;
  const previewRef = useRef(null);
  const [canCapture, setCanCapture] = useState(false);
  const [facing, setFacing] = useState('back');

  function handleShutterPress() {
    setCanCapture(false);
    capturePhoto(previewRef.current).then(onCapture, showError).finally(onClose);
  }

  function handleMountError() {
    services.toast.show({ tone: 'danger', message: t('plays.photos.cameraFailed') });
    onClose();
  }

  return (
    <>
      <View style={styles.frame}>
        <Preview
          ref={previewRef}
          facing={facing}
          responsiveOrientationWhenOrientationLocked
          onCameraReady={() => setCanCapture(true)}
          onMountError={handleMountError}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View style={styles.controls}>
        <View style={styles.spacer} />
        <IconButton
          icon="camera"
          variant="primary"
          size={SHUTTER_SIZE}
          label={t('plays.photos.take')}
          disabled={!canCapture}
          onPress={handleShutterPress}
        />
        <IconButton
          icon="camera-reverse-outline"
          label={t('plays.photos.switchCamera')}
          onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
        />
      </View>
    </>
  );
}

/** Takes one photo, calls `onCapture(uri)` and closes. */
export function CameraSheet({ isOpen, onClose, onCapture }) {
  const { t } = useTranslation();
  return (
    <Sheet isFullHeight isOpen={isOpen} onClose={onClose} title={t('plays.photos.camera')}>
      <Viewfinder onCapture={onCapture} onClose={onClose} />
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flex: 1,
    marginHorizontal: spacing.screen,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceInset,
    overflow: 'hidden',
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.screen,
  },
  spacer: { width: sizes.touchTarget },
}));
