import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {createRoutineFormatter} from '../../locales/createRoutineFormatter';

/** Returns the functions of `createRoutineFormatter` for the current language. */
export function useRoutineFormatter() {
  const {t} = useTranslation();
  return useMemo(() => createRoutineFormatter(t), [t]);
}
