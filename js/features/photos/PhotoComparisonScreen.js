import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Row} from '../../components/layout';
import {PhotoCaption} from '../../components/photos/PhotoCaption';
import {Text} from '../../components/Text';
import {usePhotoFile} from '../../session/photoHooks';
import {useRecord} from '../../session/storeHooks';
import {spacing} from '../../theme/tokens';
import {ComparisonSlider} from './ComparisonSlider';
import {DarkScreen, MissingPhotoScreen} from './DarkScreen';
import {PhotoFileState} from './PhotoFileState';

function useSide(name, photo) {
  const {t} = useTranslation();
  return {name, photo, label: t(`photos.kinds.${photo.kind}`), ...usePhotoFile(photo, 'image')};
}

function PhotoComparison({leftPhoto, rightPhoto, onChangeSide}) {
  const {t} = useTranslation();
  const left = useSide('left', leftPhoto);
  const right = useSide('right', rightPhoto);
  const unavailableSide = [left, right].find((side) => !side.uri);

  const footer = (
    <>
      <Row gap="small" style={styles.sides}>
        {[left, right].map(({name, photo}) => (
          <Card
            key={name}
            testID={`comparison-${name}`}
            accessibilityHint={t(`photos.change.${name}`)}
            onPress={() => onChangeSide(name)}
            style={styles.side}
          >
            <PhotoCaption photo={photo} />
            <Icon name="chevron-right" size={18} color="secondaryText" />
          </Card>
        ))}
      </Row>
      <Text variant="caption" color="secondaryText" isCentered maxFontSizeMultiplier={1.3}>
        {t('photos.sliderHint')}
      </Text>
    </>
  );
  return (
    <DarkScreen title={t('photos.compareTitle')} footer={footer}>
      {unavailableSide ? (
        <PhotoFileState photo={unavailableSide.photo} file={unavailableSide} />
      ) : (
        <ComparisonSlider left={left} right={right} />
      )}
    </DarkScreen>
  );
}

export function PhotoComparisonScreen({navigation, route}) {
  const {leftId, rightId} = route.params;
  const leftPhoto = useRecord('photos', leftId);
  const rightPhoto = useRecord('photos', rightId);
  if (!leftPhoto || !rightPhoto) {
    return <MissingPhotoScreen />;
  }
  return (
    <PhotoComparison
      leftPhoto={leftPhoto}
      rightPhoto={rightPhoto}
      onChangeSide={(side) => navigation.navigate('PhotoChoice', {side, leftId, rightId})}
    />
  );
}

const styles = StyleSheet.create({
  sides: {alignItems: 'stretch'},
  side: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 0, padding: spacing.gap, paddingRight: spacing.tiny},
});
