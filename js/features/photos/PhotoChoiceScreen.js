import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {List} from '../../components/List';
import {PhotoGrid} from '../../components/photos/PhotoGrid';
import {Text} from '../../components/Text';
import {useFormatter} from '../../components/useFormatter';
import {usePhotoGroups} from '../../session/photoHooks';
import {spacing} from '../../theme/tokens';
import {DarkScreen} from './DarkScreen';

/** Chooses the photo for one `side` of the comparison, from the whole history. */
export function PhotoChoiceScreen({navigation, route}) {
  const {t} = useTranslation();
  const {formatApplicationDate, formatProductName} = useFormatter();
  const groups = usePhotoGroups();
  const {side, leftId, rightId} = route.params;
  const [selectedId, otherId] = side === 'left' ? [leftId, rightId] : [rightId, leftId];

  /** Choosing the other side's photo swaps the sides. */
  function choosePhoto({id}) {
    const newOtherId = id === otherId ? selectedId : otherId;
    const pair = side === 'left' ? {leftId: id, rightId: newOtherId} : {leftId: newOtherId, rightId: id};
    navigation.popTo('PhotoComparison', pair);
  }

  function renderGroup({item: {application, photos}}) {
    return (
      <View style={styles.group}>
        <Card>
          <View>
            <Text role="heading" aria-level={2} variant="cardTitle" numberOfLines={2}>
              {formatProductName(application)}
            </Text>
            <Text variant="caption" color="secondaryText">
              {formatApplicationDate(application)}
            </Text>
          </View>
          <PhotoGrid photos={photos} selectedId={selectedId} onPhotoPress={choosePhoto} />
        </Card>
      </View>
    );
  }

  return (
    <DarkScreen title={t(`photos.choose.${side}`)} variant="stack">
      <List data={groups} keyExtractor={(group) => group.application.id} renderItem={renderGroup} />
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  group: {paddingBottom: spacing.gap},
});
