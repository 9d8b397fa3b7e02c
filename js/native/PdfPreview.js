import {StyleSheet} from 'react-native';
import Pdf from 'react-native-pdf';

const FIT_WIDTH_POLICY = 0;

/** Shows the local file at `uri` as scrollable, zoomable pages. `label` is read by screen readers. */
export function PdfPreview({uri, label, backgroundColor, onError}) {
  return (
    <Pdf
      source={{uri}}
      fitPolicy={FIT_WIDTH_POLICY}
      maxScale={5}
      accessibilityLabel={label}
      onError={onError}
      style={[styles.preview, {backgroundColor}]}
    />
  );
}

const styles = StyleSheet.create({
  preview: {flex: 1},
});
