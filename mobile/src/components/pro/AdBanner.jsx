import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAd } from '../../state/pro/ads.js';
import { useIsPro } from '../../state/session.js';
import { useOpenWebPage } from '../../state/useOpenWebPage.js';
import { createThemedStyles, spacing } from '../../theme/index.js';
import { Card } from '../ui/Card.jsx';
import { Icon } from '../ui/Icon.jsx';
import { Skeleton } from '../ui/Skeleton.jsx';
import { Text } from '../ui/Text.jsx';
import { useIsNarrow } from '../ui/useIsNarrow.js';

// Two lines at this scale fit the fixed height, which keeps the layout still while an ad loads.
const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 };

function FreeTierBanner() {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const openWebPage = useOpenWebPage();
  const { ad, isLoading } = useAd(i18n.resolvedLanguage);
  const hasText = !useIsNarrow() && Boolean(ad?.text);

  if (isLoading) {
    return (
      <Card aria-hidden style={styles.banner}>
        <Skeleton width="70%" />
      </Card>
    );
  }
  return (
    <Card
      role="link"
      onPress={() => (ad ? openWebPage(ad.url) : router.navigate('/paywall?benefit=ads'))}
      style={styles.banner}
    >
      <View style={styles.tag}>
        <Text variant="caption" color="textSecondary" {...LINE_PROPS}>
          {t('pro.ad.label')}
        </Text>
      </View>
      <View style={styles.lines}>
        <Text variant="label" {...LINE_PROPS} numberOfLines={hasText ? 1 : 2}>
          {ad?.title ?? t('pro.ad.fallback')}
        </Text>
        {hasText && (
          <Text variant="caption" color="textSecondary" {...LINE_PROPS}>
            {ad.text}
          </Text>
        )}
      </View>
      <Icon name={ad ? 'open-outline' : 'chevron-forward'} size={18} color="textSecondary" />
    </Card>
  );
}

/** Shows a free user one of the operator's ads or, when there is none, an ad for Pro. */
export function AdBanner() {
  return useIsPro() ? null : <FreeTierBanner />;
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    height: 54,
    marginHorizontal: spacing.screen,
    marginVertical: spacing.xs,
    paddingVertical: 0,
  },
  tag: {
    paddingHorizontal: 6,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colors.textSecondary,
  },
  lines: { flex: 1 },
}));
