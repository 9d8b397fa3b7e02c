import {ApplicationChanges} from '../../components/application/ApplicationChanges';
import {Column, Row} from '../../components/layout';
import {radius, spacing} from '../../theme/tokens';
import {createStylesHook} from '../../theme/useTheme';
import {CorrectionTag} from './tags';

/** The state of the correction of `item`, and what it changes unless it has been applied. */
export function CorrectionSummary({item}) {
  return (
    <Column gap="small" style={useStyles().summary}>
      <Row>
        <CorrectionTag status={item.correctionStatus} />
      </Row>
      {item.correction ? <ApplicationChanges before={item} after={item.correction} /> : null}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  summary: {padding: spacing.gap, borderRadius: radius.field, backgroundColor: colors.surfaceMuted},
}));
