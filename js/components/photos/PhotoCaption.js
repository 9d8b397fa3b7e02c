import {useRecord} from '../../session/storeHooks';
import {Fill} from '../layout';
import {Text} from '../Text';
import {useFormatter} from '../useFormatter';

/** The product and the date of the application of `photo`. It fills the rest of its Row. */
export function PhotoCaption({photo}) {
  const {formatApplicationDate, formatProductName} = useFormatter();
  const application = useRecord('applications', photo.applicationId);
  if (!application) {
    return null;
  }
  return (
    <Fill>
      <Text variant="label" numberOfLines={2} maxFontSizeMultiplier={1.3}>
        {formatProductName(application)}
      </Text>
      <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={1.3}>
        {formatApplicationDate(application)}
      </Text>
    </Fill>
  );
}
