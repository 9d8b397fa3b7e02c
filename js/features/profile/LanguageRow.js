import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/ListRow';
import {OptionSheet} from '../../components/OptionSheet';
import {useToast} from '../../components/Toast';
import {LANGUAGE_STORAGE_KEY, LANGUAGES} from '../../locales/createI18n';
import {useServices} from '../../services/ServicesContext';

export function LanguageRow() {
  const {t, i18n} = useTranslation();
  const {storage} = useServices();
  const showToast = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function selectLanguage(language) {
    try {
      await storage.setMany({[LANGUAGE_STORAGE_KEY]: language});
      await i18n.changeLanguage(language);
    } catch {
      showToast(t('errors.unknown'));
    }
  }

  return (
    <>
      <ListRow
        icon="translate"
        title={t('profile.language')}
        description={t(`profile.languages.${i18n.language}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen ? (
        <OptionSheet
          title={t('profile.language')}
          options={LANGUAGES.map((value) => ({value, label: t(`profile.languages.${value}`)}))}
          value={i18n.language}
          onSelect={selectLanguage}
          onDismiss={() => setIsSheetOpen(false)}
        />
      ) : null}
    </>
  );
}
