import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BOARD_GAME_GEEK_URL } from '../../lib/games.js';
import { useOpenWebPage } from '../../state/useOpenWebPage.js';
import { sizes, spacing } from '../../theme/index.js';
import { Icon } from '../ui/Icon.jsx';
import { PressableScale } from '../ui/PressableScale.jsx';
import { Text } from '../ui/Text.jsx';

/** Names the source of catalogue data and links to `url` on its site. */
export function BoardGameGeekCredit({ url = BOARD_GAME_GEEK_URL }) {
  const { t } = useTranslation();
  const openWebPage = useOpenWebPage();
  return (
    <PressableScale role="link" onPress={() => openWebPage(url)} style={styles.link}>
      <Text variant="caption" color="textSecondary" style={styles.label}>
        {t('games.credit')}
      </Text>
      <Icon name="open-outline" size={14} color="textSecondary" />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  label: { flexShrink: 1 },
});
