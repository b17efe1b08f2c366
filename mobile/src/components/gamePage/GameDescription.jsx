import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getBaseLanguage } from '../../lib/language.js';
import { spacing } from '../../theme/index.js';
import { Button } from '../ui/Button.jsx';
import { Notice } from '../ui/Notice.jsx';
import { QueryNotice } from '../ui/QueryNotice.jsx';
import { SectionHeader } from '../ui/SectionHeader.jsx';
import { Skeleton } from '../ui/Skeleton.jsx';
import { Text } from '../ui/Text.jsx';

const MAX_SHORT_DESCRIPTION_LENGTH = 320;
const COLLAPSED_LINE_COUNT = 4;

/** The stored description or, without one, the state of `catalogQuery`, which fetches it. */
export function GameDescription({ game: { description, descriptionLang }, catalogQuery }) {
  const { t, i18n } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);

  // A fetched description reaches the stored game a moment after the reply.
  if (description === '' && (catalogQuery.isLoading || catalogQuery.data?.description)) {
    return (
      <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
        <Skeleton width="30%" height={20} />
        <Skeleton />
        <Skeleton width="72%" />
      </View>
    );
  }
  if (description === '' && catalogQuery.isSuccess && catalogQuery.data.isRefreshing) {
    return <Notice icon="hourglass-outline" title={t('games.page.refreshing')} />;
  }
  if (description === '') {
    return <QueryNotice query={catalogQuery} offlineMessage={t('games.page.offline')} />;
  }

  const isLong = description.length > MAX_SHORT_DESCRIPTION_LENGTH;
  const isTranslated = getBaseLanguage(descriptionLang) === getBaseLanguage(i18n.language);
  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('games.page.about')}
        detail={!isTranslated && t('games.page.untranslated')}
      />
      <Text
        color="textSecondary"
        accessibilityLanguage={descriptionLang}
        numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      >
        {description}
      </Text>
      {isLong && (
        <Button
          variant="plain"
          isCompact
          label={isExpanded ? t('games.page.showLess') : t('games.page.readMore')}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  skeleton: { gap: spacing.md },
  toggle: { alignSelf: 'flex-start', marginVertical: -spacing.md, paddingHorizontal: 0 },
});
