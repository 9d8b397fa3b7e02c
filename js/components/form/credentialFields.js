// Formik fields with the keyboard and autofill settings of each credential.
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../IconButton';
import {FormTextField} from './FormTextField';

export function EmailField(props) {
  const {t} = useTranslation();
  return (
    <FormTextField
      name="email"
      label={t('auth.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField({isNew = false, ...props}) {
  const {t} = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      name="password"
      label={t('auth.password')}
      hint={isNew ? t('auth.passwordHint') : undefined}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'auth.hidePassword' : 'auth.showPassword')}
          color="secondaryText"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

export function EmailCodeField(props) {
  const {t} = useTranslation();
  return (
    <FormTextField
      name="code"
      label={t('auth.code')}
      inputMode="numeric"
      autoComplete="one-time-code"
      isMono
      {...props}
    />
  );
}
