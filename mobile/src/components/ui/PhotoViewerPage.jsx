import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import { useTheme } from '../../theme/index.js';
import { usePane } from '../panes/paneContexts.js';
import { Text } from './Text.jsx';

/** One photo of PhotoViewer. It takes the photo's shape, so that panning stops at its edges. */
export function PhotoViewerPage({ uri }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width, height } = usePane();
  const [aspectRatio, setAspectRatio] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) return <Text color="textSecondary">{t('common.loadFailed')}</Text>;
  return (
    <View aria-hidden style={fitContainer(aspectRatio ?? 1, { width, height })}>
      {aspectRatio === null && (
        <ActivityIndicator color={colors.textSecondary} style={StyleSheet.absoluteFill} />
      )}
      <Image
        source={uri}
        contentFit="contain"
        allowDownscaling={false}
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        onError={() => setHasFailed(true)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
