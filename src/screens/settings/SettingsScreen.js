import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Icon,
  ListCard,
  ListItem,
  Screen,
  SectionHeader,
  SegmentedControl,
} from '../../components';
import { APPEARANCES, LANGUAGES, PAPER_SIZES } from '../../constants/settings';
import { useStores } from '../../context/StoresContext';
import { isRollPaper } from '../../services/print/paper';

function RadioList({ options, value, onChange }) {
  return (
    <ListCard role="radiogroup">
      {options.map(option => (
        <ListItem
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          title={option.label}
          detail={option.detail}
          trailing={
            <Icon
              name={option.value === value ? 'radiobox-marked' : 'radiobox-blank'}
              color={option.value === value ? 'accent' : 'outline'}
            />
          }
          onPress={() => onChange(option.value)}
        />
      ))}
    </ListCard>
  );
}

export const SettingsScreen = observer(function SettingsScreen() {
  const { t } = useTranslation('settings');
  const { settings } = useStores();

  return (
    <Screen title={t('title')} subtitle={t('deviceHint')}>
      <SectionHeader title={t('language')} />
      <RadioList
        options={LANGUAGES.map(({ code, name }) => ({ value: code, label: name }))}
        value={settings.language}
        onChange={settings.setLanguage}
      />
      <SectionHeader title={t('appearance')} />
      <SegmentedControl
        options={APPEARANCES.map(value => ({ value, label: t(`appearances.${value}`) }))}
        value={settings.appearance}
        onChange={settings.setAppearance}
      />
      <SectionHeader title={t('paperSize')} />
      <RadioList
        options={PAPER_SIZES.map(value => ({
          value,
          label: t(`paperSizes.${value}`),
          detail: isRollPaper(value) ? t('roll') : t('sheet'),
        }))}
        value={settings.paperSize}
        onChange={settings.setPaperSize}
      />
      <Banner tone="neutral" icon="printer-outline" message={t('printerHint')} />
    </Screen>
  );
});
