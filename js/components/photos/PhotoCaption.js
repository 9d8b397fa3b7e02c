import {StyleSheet, View} from 'react-native';
import {useRecord} from '../../session/storeHooks';
import {sizes} from '../../theme/tokens';
import {Fill, Row} from '../layout';
import {Text} from '../Text';
import {useFormatter} from '../useFormatter';
import {PhotoThumbnail} from './PhotoThumbnail';

/** Identifies `photo` away from its application: a thumbnail, the product and the application's date. */
export function PhotoCaption({photo}) {
  const {formatApplicationDate, formatProductName} = useFormatter();
  const application = useRecord('applications', photo.applicationId);
  return (
    <Row gap="small">
      <View style={styles.thumbnail}>
        <PhotoThumbnail photo={photo} />
      </View>
      {application ? (
        <Fill>
          <Text variant="label" numberOfLines={1}>
            {formatProductName(application)}
          </Text>
          <Text variant="caption" color="secondaryText">
            {formatApplicationDate(application)}
          </Text>
        </Fill>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  thumbnail: {width: sizes.touchTarget},
});
