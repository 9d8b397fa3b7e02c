import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {Card} from '../../components/Card';
import {FACE_ASPECT_RATIO, FaceDiagram} from '../../components/face/FaceDiagram';
import {Row} from '../../components/layout';
import {Text} from '../../components/Text';
import {SHADING_LEVELS} from '../../domain/faceMap';
import {spacing} from '../../theme/tokens';
import {ShadingSwatch} from './ShadingSwatch';

// Leaves room for the first rows below the card.
const FACE_TO_WINDOW_HEIGHT_RATIO = 0.37;
// Leaves room for the side labels.
const MAX_FACE_TO_WINDOW_WIDTH_RATIO = 0.62;

function SideLabel({side}) {
  const {t} = useTranslation();
  return (
    <Text variant="caption" color="secondaryText" isCentered maxFontSizeMultiplier={1.2} style={styles.sideLabel}>
      {t(`face.shortViews.${side}`)}
    </Text>
  );
}

function Legend() {
  const {t} = useTranslation();
  return (
    <Row accessible role="img" aria-label={t('faceMap.legendLabel')} isWrapping style={styles.centered}>
      {SHADING_LEVELS.map((level) => (
        <Row key={level} gap="tiny">
          <ShadingSwatch level={level} />
          <Text variant="caption" color="secondaryText">
            {t(`faceMap.levels.${level}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

/** The shaded face and its legend. The other props go to FaceDiagram. */
export function FaceCard({view, ...diagramProps}) {
  const {t} = useTranslation();
  const {width, height} = useWindowDimensions();
  const maxFaceHeight = (width * MAX_FACE_TO_WINDOW_WIDTH_RATIO) / FACE_ASPECT_RATIO;
  const isFront = view === 'front';
  return (
    <Card style={styles.card}>
      <Row gap="tiny" style={styles.centered}>
        {isFront ? <SideLabel side="right" /> : null}
        <FaceDiagram
          view={view}
          height={Math.min(height * FACE_TO_WINDOW_HEIGHT_RATIO, maxFaceHeight)}
          label={t('faceMap.diagramLabel', {view: t(`face.views.${view}`)})}
          {...diagramProps}
        />
        {isFront ? <SideLabel side="left" /> : null}
      </Row>
      <Legend />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingHorizontal: spacing.tiny, paddingTop: spacing.tiny, paddingBottom: spacing.gap, gap: spacing.small},
  centered: {justifyContent: 'center'},
  sideLabel: {flex: 1},
});
