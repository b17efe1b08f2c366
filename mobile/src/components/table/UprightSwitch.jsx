import { useTranslation } from 'react-i18next';
import { useSetupField } from '../../state/table/setup.js';
import { SwitchRow } from '../ui/SwitchRow.jsx';

export function UprightSwitch() {
  const { t } = useTranslation();
  const [isUpright, setIsUpright] = useSetupField('isUpright');
  return (
    <SwitchRow
      icon="phone-portrait-outline"
      title={t('table.setup.upright')}
      value={isUpright}
      onValueChange={setIsUpright}
    />
  );
}
