import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {selectComparisonPair} from '../../domain/photos';
import {usePhotoGroups} from '../../session/photoHooks';
import {Button} from '../Button';

/** Opens the comparison of `photo` with its best match. It renders nothing when the history has no other photo. */
export function CompareButton({photo, ...props}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const groups = usePhotoGroups();
  const pair = useMemo(() => selectComparisonPair(groups, photo), [groups, photo]);
  if (!pair) {
    return null;
  }
  return (
    <Button
      label={t('photos.compare')}
      icon="compare"
      variant="outlined"
      isCompact
      onPress={() => navigation.navigate('PhotoComparison', pair)}
      {...props}
    />
  );
}
