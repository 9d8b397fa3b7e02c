import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {createFormatter} from '../locales/createFormatter';

/** Returns the functions of `createFormatter` for the current language. */
export function useFormatter() {
  const {t, i18n} = useTranslation();
  return useMemo(() => createFormatter(t, i18n.language), [t, i18n.language]);
}
