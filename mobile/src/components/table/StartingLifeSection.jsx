import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { STARTING_LIFE_PRESETS, startingLifeSchema } from '../../lib/table/tableSetup.js';
import { useSetupField } from '../../state/table/setup.js';
import { spacing } from '../../theme/index.js';
import { SectionHeader } from '../ui/SectionHeader.jsx';
import { SegmentedControl } from '../ui/SegmentedControl.jsx';
import { Sheet } from '../ui/Sheet.jsx';
import { SingleFieldForm } from '../ui/SingleFieldForm.jsx';
import { useSheet } from '../ui/useSheet.js';

const CUSTOM_OPTION = 'custom';

export function StartingLifeSection() {
  const { t } = useTranslation();
  const [startingLife, setStartingLife] = useSetupField('startingLife');
  const customSheet = useSheet();
  const isPreset = STARTING_LIFE_PRESETS.includes(startingLife);
  const customLabel = isPreset
    ? t('table.setup.otherLife')
    : t('table.setup.customLife', { life: startingLife });

  async function saveCustomLife(life) {
    setStartingLife(life);
    customSheet.close();
  }

  return (
    <View style={styles.section}>
      <SectionHeader title={t('table.setup.startingLife')} />
      <SegmentedControl
        label={t('table.setup.startingLife')}
        options={[
          ...STARTING_LIFE_PRESETS.map((life) => ({ value: life, label: String(life) })),
          { value: CUSTOM_OPTION, label: customLabel },
        ]}
        value={isPreset ? startingLife : CUSTOM_OPTION}
        onChange={(value) =>
          value === CUSTOM_OPTION ? customSheet.open() : setStartingLife(value)
        }
      />
      <Sheet title={t('table.setup.startingLife')} {...customSheet.props}>
        <SingleFieldForm
          label={t('table.setup.lifeField')}
          schema={startingLifeSchema}
          defaultValue={String(startingLife)}
          inputMode="numeric"
          autoFocus
          selectTextOnFocus
          button={{ label: t('common.save') }}
          onSubmit={saveCustomLife}
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
