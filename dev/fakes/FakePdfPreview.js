const FRAME_STYLE = {flex: 1, border: 0};

/** Shows the file in the browser's own PDF viewer. */
export function FakePdfPreview({uri, label}) {
  return <iframe src={`${uri}#toolbar=0&view=FitH`} title={label} aria-label={label} style={FRAME_STYLE} />;
}
