import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { countRemainingQuestions } from '../../lib/entitlement.js';
import { useServices } from '../../state/runtime.js';
import { useIsPro, useUser } from '../../state/session.js';
import { createThemedStyles, radii, spacing } from '../../theme/index.js';
import { PressableScale } from '../ui/PressableScale.jsx';
import { Text } from '../ui/Text.jsx';
import { useIsNarrow } from '../ui/useIsNarrow.js';

/** The number of questions that a free user has left this week. */
export function QuotaBadge() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { clock } = useServices();
  const user = useUser();
  const isPro = useIsPro();
  const isNarrow = useIsNarrow();
  if (!user || isPro) return null;

  const count = countRemainingQuestions(user, clock.now());
  const label = t('ask.remaining', { count });

  return (
    <PressableScale
      aria-label={label}
      hitSlop={spacing.xs}
      onPress={() => router.navigate('/paywall?benefit=questions')}
      style={styles.badge}
    >
      <Text variant="label" color="primary" align="center" maxFontSizeMultiplier={1.3}>
        {isNarrow ? t('ask.remainingShort', { count }) : label}
      </Text>
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    justifyContent: 'center',
    minHeight: 40,
    maxWidth: '52%',
    paddingHorizontal: 14,
    borderRadius: radii.sheet,
    backgroundColor: colors.primarySubtle,
  },
}));
