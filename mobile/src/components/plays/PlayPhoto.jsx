import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { usePhotoUri } from '../../state/sync/status.js';
import { createThemedStyles } from '../../theme/index.js';
import { Icon } from '../ui/Icon.jsx';

/** Fills its parent with a play's photo. An icon shows while the file is loading or absent. */
export function PlayPhoto({ photoId }) {
  const styles = useStyles();
  const uri = usePhotoUri(photoId);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.frame]}>
      <Icon name="image-outline" size={24} color="textSecondary" />
      <Image source={uri} cachePolicy="memory" style={StyleSheet.absoluteFill} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surfaceInset },
}));
