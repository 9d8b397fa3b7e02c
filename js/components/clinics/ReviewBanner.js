import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {selectPendingItems} from '../../domain/applications';
import {useRecords} from '../../session/storeHooks';
import {radius, spacing} from '../../theme/tokens';
import {createStylesHook} from '../../theme/useTheme';
import {Card} from '../Card';
import {Icon} from '../Icon';
import {Fill} from '../layout';
import {Text} from '../Text';

/** Counts the items and corrections that wait for the patient, and opens the review. */
export function ReviewBanner() {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const applications = useRecords('applications');
  const items = useMemo(() => selectPendingItems(applications), [applications]);
  if (items.length === 0) {
    return null;
  }

  const count = items.length;
  const clinicCount = new Set(items.map((item) => item.clinicId)).size;
  const sender = clinicCount === 1 ? items[0].clinicName : t('review.clinicCount', {clinicCount});
  const description = t('review.sentBy', {count, sender});
  return (
    <Card
      isHighlighted
      aria-label={t('review.bannerLabel', {count, description})}
      style={styles.banner}
      onPress={() => navigation.navigate('Review')}
    >
      <View style={styles.badge}>
        <Text variant="sectionTitle" color="onPrimary" maxFontSizeMultiplier={1.2}>
          {count}
        </Text>
      </View>
      <Fill>
        <Text variant="bodyStrong">{t('review.bannerTitle', {count})}</Text>
        <Text variant="caption" color="secondaryText" numberOfLines={2}>
          {description}
        </Text>
      </Fill>
      <Icon name="chevron-right" />
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.gap},
  badge: {
    minWidth: 32,
    minHeight: 32,
    paddingHorizontal: spacing.small,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
}));
