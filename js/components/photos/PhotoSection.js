import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_PHOTOS_PER_APPLICATION, selectDefaultKind} from '../../domain/photos';
import {useApplicationPhotos} from '../../session/photoHooks';
import {radius, spacing} from '../../theme/tokens';
import {createStylesHook} from '../../theme/useTheme';
import {Card, ListCard} from '../Card';
import {Icon} from '../Icon';
import {Row} from '../layout';
import {ListRow} from '../ListRow';
import {Section} from '../Section';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {AddPhotoSheet} from './AddPhotoSheet';
import {CompareButton} from './CompareButton';
import {PhotoGrid} from './PhotoGrid';

function AddTile({onPress}) {
  const {t} = useTranslation();
  return (
    <Touchable aria-label={t('photos.add')} onPress={onPress} style={useStyles().addTile}>
      <Icon name="camera-plus-outline" size={26} />
      <Text variant="tag" color="primary" maxFontSizeMultiplier={1.2}>
        {t('photos.addShort')}
      </Text>
    </Touchable>
  );
}

export function PhotoSection({applicationId}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const photos = useApplicationPhotos(applicationId);
  const [isAdding, setIsAdding] = useState(false);
  const startAdding = () => setIsAdding(true);

  return (
    <Section title={t('photos.title')}>
      {photos.length === 0 ? (
        <ListCard>
          <ListRow
            icon="camera-plus-outline"
            title={t('photos.add')}
            description={t('photos.emptyMessage')}
            onPress={startAdding}
          />
        </ListCard>
      ) : (
        <Card>
          <PhotoGrid photos={photos} onPhotoPress={({id}) => navigation.navigate('PhotoViewer', {id})}>
            {photos.length < MAX_PHOTOS_PER_APPLICATION ? <AddTile onPress={startAdding} /> : null}
          </PhotoGrid>
          <Row isWrapping style={styles.footer}>
            <Text variant="caption" color="secondaryText">
              {t('photos.count', {photoCount: photos.length, maxCount: MAX_PHOTOS_PER_APPLICATION})}
            </Text>
            <CompareButton photo={photos[0]} />
          </Row>
        </Card>
      )}
      {isAdding ? (
        <AddPhotoSheet
          applicationId={applicationId}
          initialKind={selectDefaultKind(photos)}
          onDismiss={() => setIsAdding(false)}
        />
      ) : null}
    </Section>
  );
}

const useStyles = createStylesHook((colors) => ({
  addTile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tiny,
    borderRadius: radius.field,
    backgroundColor: colors.primaryContainer,
  },
  footer: {justifyContent: 'space-between'},
}));
