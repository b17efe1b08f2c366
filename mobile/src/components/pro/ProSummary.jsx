import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../state/runtime.js';
import { usePlayHaptic } from '../../state/settings.js';
import { Button } from '../ui/Button.jsx';
import { Icon } from '../ui/Icon.jsx';
import { ListRow } from '../ui/ListRow.jsx';
import { navigateBack } from '../ui/navigateBack.js';
import { RowCard } from '../ui/RowCard.jsx';
import { ScrollBody } from '../ui/ScrollBody.jsx';
import { BENEFIT_ICONS, BENEFITS } from './benefits.js';
import { ProHero } from './ProHero.jsx';
import { useTierText } from './useTierText.js';

/** The Paywall of a Pro user. `isNew` is true straight after a purchase or restore. */
export function ProSummary({ isNew }) {
  const { t } = useTranslation();
  const { accessibility } = useServices();
  const playHaptic = usePlayHaptic();
  const tierText = useTierText();
  const title = isNew ? t('pro.welcome') : t('pro.member');

  useEffect(() => {
    if (!isNew) return;
    playHaptic('success');
    accessibility.announceText(title);
  }, [isNew, title, accessibility, playHaptic]);

  return (
    <ScrollBody footer={<Button label={t('common.done')} onPress={navigateBack} />}>
      <ProHero icon="trophy" title={title} message={tierText} />
      <RowCard>
        {BENEFITS.map((benefit) => (
          <ListRow
            key={benefit}
            leading={<Icon name={BENEFIT_ICONS[benefit]} size={22} color="highlight" />}
            title={t(`pro.benefits.${benefit}.name`)}
            trailing={<Icon name="checkmark" color="success" />}
          />
        ))}
      </RowCard>
    </ScrollBody>
  );
}
