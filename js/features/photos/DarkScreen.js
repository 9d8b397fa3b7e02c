import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StatusBar} from 'react-native';
import {ThemeProvider} from 'react-native-paper';
import {Screen} from '../../components/Screen';
import {EmptyState} from '../../components/states';
import {darkTheme} from '../../theme/themes';

/** A Screen that is dark in both themes, so that the photo is the brightest thing on it. */
export function DarkScreen(props) {
  return (
    <ThemeProvider theme={darkTheme}>
      {useIsFocused() ? <StatusBar barStyle="light-content" /> : null}
      <Screen variant="form" isScrollable={false} {...props} />
    </ThemeProvider>
  );
}

export function MissingPhotoScreen() {
  const {t} = useTranslation();
  return (
    <DarkScreen title={t('photos.title')}>
      <EmptyState icon="delete-outline" title={t('photos.missingTitle')} message={t('photos.missingMessage')} />
    </DarkScreen>
  );
}
