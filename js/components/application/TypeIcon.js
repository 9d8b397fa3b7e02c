import {StyleSheet, View} from 'react-native';
import {APPLICATION_TYPE_ICONS, radius} from '../../theme/tokens';
import {useTheme} from '../../theme/useTheme';
import {Icon} from '../Icon';

export function TypeIcon({type}) {
  const {color, tint} = useTheme().colors.applicationTypes[type];
  return (
    <View style={[styles.tile, {backgroundColor: tint}]}>
      <Icon name={APPLICATION_TYPE_ICONS[type]} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {width: 42, height: 42, borderRadius: radius.field, alignItems: 'center', justifyContent: 'center'},
});
