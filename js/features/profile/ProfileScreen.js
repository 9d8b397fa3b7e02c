import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {Card, ListCard} from '../../components/Card';
import {Fill} from '../../components/layout';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {useSession} from '../../session/SessionContext';
import {radius} from '../../theme/tokens';
import {createStylesHook} from '../../theme/useTheme';
import {AppLockRow} from './AppLockRow';
import {ClinicsSection} from './ClinicsSection';
import {LanguageRow} from './LanguageRow';
import {PrivacySection} from './PrivacySection';
import {RemindersRow} from './RemindersRow';
import {SignOutSheet} from './SignOutSheet';

function IdentityCard({user}) {
  const styles = useStyles();
  const name = user.clinic?.name ?? user.displayName;
  return (
    <Card style={styles.identity}>
      <View aria-hidden style={styles.avatar}>
        <Text variant="headline" color="onPrimary" allowFontScaling={false}>
          {[...name][0].toUpperCase()}
        </Text>
      </View>
      <Fill>
        <Text variant="cardTitle">{name}</Text>
        {user.clinic ? (
          <Text variant="caption" color="secondaryText" isMono>
            {user.clinic.registryNumber}
          </Text>
        ) : null}
        <Text variant="caption" color="secondaryText">
          {user.email}
        </Text>
      </Fill>
    </Card>
  );
}

/** The patient's Profile tab, and the clinic's Account tab. */
export function ProfileScreen({navigation}) {
  const {t} = useTranslation();
  const {user} = useSession();
  const [isSigningOut, setIsSigningOut] = useState(false);
  const isPatient = user.role === 'patient';

  return (
    <Screen variant="tab" title={t(isPatient ? 'tabs.Profile' : 'profile.clinicTitle')}>
      <IdentityCard user={user} />
      {isPatient ? <ClinicsSection /> : null}
      <Section title={t('profile.accountSection')}>
        <ListCard>
          <ListRow
            icon="account-outline"
            title={t('profile.name')}
            description={user.displayName}
            onPress={() => navigation.navigate('EditName')}
          />
          <LanguageRow />
          {isPatient ? <RemindersRow /> : null}
          <ListRow
            icon="key-outline"
            title={t(user.hasPassword ? 'profile.changePassword' : 'profile.createPassword')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <AppLockRow />
          {isPatient ? (
            <ListRow
              icon="cloud-sync-outline"
              title={t('sync.title')}
              onPress={() => navigation.navigate('SyncStatus')}
            />
          ) : null}
        </ListCard>
      </Section>
      <PrivacySection />
      <Button label={t('profile.signOut')} icon="logout" variant="text" onPress={() => setIsSigningOut(true)} />
      {isSigningOut ? <SignOutSheet onDismiss={() => setIsSigningOut(false)} /> : null}
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  identity: {flexDirection: 'row', alignItems: 'center'},
  avatar: {
    width: 56,
    height: 56,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
}));
