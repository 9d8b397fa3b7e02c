import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {FaceDiagram} from '../../components/face/FaceDiagram';
import {Column} from '../../components/layout';
import {Text} from '../../components/Text';
import {useFormatter} from '../../components/useFormatter';
import {useIsLargeText} from '../../components/useIsLargeText';
import {calculateShadingLevels, groupByRegion} from '../../domain/faceMap';
import {UNKNOWN_REGION_ID} from '../../domain/regions';
import {radius, spacing} from '../../theme/tokens';
import {useTheme} from '../../theme/useTheme';
import {formatDateRange} from './formatDateRange';

const MAX_FACE_HEIGHT = 132;
const FACE_HEIGHT_TO_WINDOW_WIDTH_RATIO = 0.34;

export function SummaryBanner({history, batchCount}) {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {colors, dark} = useTheme();
  // In the dark theme, `primary` is too bright for a large area.
  const [backgroundColor, textColor] = dark ? [colors.primaryContainer, 'text'] : [colors.primary, 'onPrimary'];
  const {width} = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const regions = useMemo(() => groupByRegion(history), [history]);
  const regionCount = regions.filter(({id}) => id !== UNKNOWN_REGION_ID).length;
  const counts = [
    regionCount > 0 && t('summary.regionCount', {count: regionCount}),
    batchCount > 0 && t('summary.batchCount', {count: batchCount}),
  ];
  const details = [formatDateRange(history, {t, formatter}), counts.filter(Boolean).join(' · ')];

  return (
    <View style={[styles.banner, {backgroundColor}]}>
      <Column gap="tiny" style={styles.text}>
        <Text variant="caption" color={textColor}>
          {t('summary.purpose')}
        </Text>
        <Text variant="headline" color={textColor}>
          {t('faceMap.applicationCount', {count: history.length})}
        </Text>
        <Text variant="caption" color={textColor}>
          {history.length > 0 ? details.filter(Boolean).join('\n') : t('summary.emptyMessage')}
        </Text>
      </Column>
      {isLargeText ? null : (
        <FaceDiagram
          height={Math.min(MAX_FACE_HEIGHT, width * FACE_HEIGHT_TO_WINDOW_WIDTH_RATIO)}
          levels={calculateShadingLevels(regions)}
          isMinimal
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingLeft: spacing.card,
    paddingRight: spacing.gap,
    overflow: 'hidden',
    borderRadius: radius.card,
  },
  text: {flex: 1, alignSelf: 'center', paddingVertical: spacing.screen},
});
