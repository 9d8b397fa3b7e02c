import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {FACE_VIEWS, listMissingSides, toggleRegions} from '../../domain/regions';
import {radius, sizes, spacing} from '../../theme/tokens';
import {createStylesHook} from '../../theme/useTheme';
import {Chip, ChipGroup} from '../Chip';
import {Column} from '../layout';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {FACE_ASPECT_RATIO, FaceDiagram, markRegions} from './FaceDiagram';
import {RegionListSheet} from './RegionListSheet';

const MAX_FACE_HEIGHT = 310;
const THUMBNAIL_HEIGHT = 56;

function ViewButton({view, levels, onPress}) {
  const {t} = useTranslation();
  return (
    <Touchable aria-label={t(`face.views.${view}`)} onPress={() => onPress(view)} style={useStyles().viewButton}>
      <FaceDiagram view={view} height={THUMBNAIL_HEIGHT} levels={levels} isMinimal />
      <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={1.2}>
        {t(`face.shortViews.${view}`)}
      </Text>
    </Touchable>
  );
}

/** Selects regions on the face or from a list. Only a patient may answer "I don't remember". */
export function RegionPicker({regionIds, isUnknownAllowed, onChange}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {width: windowWidth} = useWindowDimensions();
  const [view, setView] = useState('front');
  const [isListOpen, setIsListOpen] = useState(false);
  const [firstOtherView, secondOtherView] = FACE_VIEWS.filter((otherView) => otherView !== view);
  const levels = markRegions(regionIds);
  const missingSides = listMissingSides(regionIds);
  const availableWidth = windowWidth - 2 * (spacing.screen + sizes.touchTarget + spacing.small);
  const toggleSelection = (toggledIds) => onChange(toggleRegions(regionIds, toggledIds));

  return (
    <Column gap="small">
      <View style={styles.panel}>
        <ViewButton view={firstOtherView} levels={levels} onPress={setView} />
        <FaceDiagram
          view={view}
          height={Math.min(MAX_FACE_HEIGHT, availableWidth / FACE_ASPECT_RATIO)}
          levels={levels}
          label={t(`face.views.${view}`)}
          onRegionPress={(id) => toggleSelection([id])}
        />
        <ViewButton view={secondOtherView} levels={levels} onPress={setView} />
      </View>
      <ChipGroup>
        {regionIds.map((id) => (
          <Chip
            key={id}
            label={t(`regions.${id}`)}
            aria-label={t('face.removeRegion', {region: t(`regions.${id}`)})}
            trailingIcon="close"
            onPress={() => toggleSelection([id])}
          />
        ))}
        {missingSides.length > 0 ? (
          <Chip icon="flip-horizontal" label={t('face.bothSides')} onPress={() => toggleSelection(missingSides)} />
        ) : null}
        <Chip icon="format-list-checks" label={t('face.openList')} onPress={() => setIsListOpen(true)} />
      </ChipGroup>
      {isListOpen ? (
        <RegionListSheet
          regionIds={regionIds}
          isUnknownAllowed={isUnknownAllowed}
          onToggle={toggleSelection}
          onDismiss={() => setIsListOpen(false)}
        />
      ) : null}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.cardOutline,
    backgroundColor: colors.surface,
  },
  viewButton: {minWidth: sizes.touchTarget, alignItems: 'center'},
}));
