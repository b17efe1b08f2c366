import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters.js';
import { joinDetails } from '../../lib/text.js';
import { spacing } from '../../theme/index.js';
import { Notice } from '../ui/Notice.jsx';
import { SectionHeader } from '../ui/SectionHeader.jsx';
import { Text } from '../ui/Text.jsx';

function RejectionNotice({ rejection }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { type, id, gameName, playedAt, reason, message } = rejection;
  const isStoredPlay = type === 'play' && reason !== 'notImported';
  return (
    <Notice
      icon="alert-circle-outline"
      tone="warning"
      title={gameName}
      message={t(`community.reason.${reason}`, { message })}
      action={
        isStoredPlay && {
          label: t('community.rejections.openPlay'),
          onPress: () => router.push(`/play/${id}`),
        }
      }
    >
      <Text variant="caption" color="textSecondary">
        {joinDetails([t(`sync.type.${type}`), playedAt && formatDate(playedAt)])}
      </Text>
    </Notice>
  );
}

/** Names the first `rejections` of the `totalCount` records that could not be synced. */
export function RejectionList({ rejections, totalCount }) {
  const { t } = useTranslation();
  const unlistedCount = totalCount - rejections.length;
  return (
    <View style={styles.section}>
      <SectionHeader title={t('community.rejections.title')} />
      {rejections.map((rejection) => (
        <RejectionNotice key={`${rejection.type} ${rejection.id}`} rejection={rejection} />
      ))}
      {unlistedCount > 0 && (
        <Text variant="detail" color="textSecondary" align="center">
          {t('sync.unlistedCount', { count: unlistedCount })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.sm },
});
