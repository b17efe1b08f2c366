import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DEFAULT_ICON, useChooseIcon, useIconChoice } from '../../state/pro/appIcon.js';
import { useIsPro } from '../../state/session.js';
import { spacing } from '../../theme/index.js';
import { Card } from '../ui/Card.jsx';
import { SectionHeader } from '../ui/SectionHeader.jsx';
import { AppIconOption } from './AppIconOption.jsx';

const ICON_IMAGES = {
  [DEFAULT_ICON]: require('../../../assets/icon.png'),
  ember: require('../../../assets/icons/ember.png'),
  meadow: require('../../../assets/icons/meadow.png'),
  parchment: require('../../../assets/icons/parchment.png'),
  gold: require('../../../assets/icons/gold.png'),
};

/** The app icon picker. For a free user, an alternate icon opens the Paywall. */
export function AppIconCard() {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const savedChoice = useIconChoice();
  const chooseIcon = useChooseIcon();
  const selectedChoice = chooseIcon.isPending ? chooseIcon.variables : savedChoice;

  function handlePress(iconChoice) {
    if (iconChoice === selectedChoice || chooseIcon.isPending) return;
    if (isPro) chooseIcon.mutate(iconChoice);
    else router.navigate('/paywall?benefit=icons');
  }

  return (
    <Card style={styles.card}>
      <SectionHeader title={t('pro.icon.title')} detail={!isPro && t('pro.withPro')} />
      <View role="radiogroup" aria-label={t('pro.icon.title')} style={styles.options}>
        {Object.entries(ICON_IMAGES).map(([iconChoice, image]) => (
          <AppIconOption
            key={iconChoice}
            name={t(`pro.icon.names.${iconChoice}`)}
            image={image}
            isSelected={iconChoice === selectedChoice}
            isLocked={!isPro}
            onPress={() => handlePress(iconChoice)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.md,
    columnGap: 2,
  },
});
