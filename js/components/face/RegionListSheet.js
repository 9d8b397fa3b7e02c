import {useTranslation} from 'react-i18next';
import {
  FACE_REGION_IDS,
  listPairRegionIds,
  OFF_MAP_REGION_IDS,
  PAIRED_REGION_NAMES,
  UNKNOWN_REGION_ID,
  WHOLE_FACE_REGION_IDS,
} from '../../domain/regions';
import {Button} from '../Button';
import {Chip, ChipGroup} from '../Chip';
import {Column} from '../layout';
import {Section} from '../Section';
import {Sheet} from '../Sheet';
import {Text} from '../Text';

const PAIRED_REGION_IDS = PAIRED_REGION_NAMES.flatMap(listPairRegionIds);
const UNPAIRED_REGION_IDS = FACE_REGION_IDS.filter((id) => !PAIRED_REGION_IDS.includes(id));

/** Every region as a checkbox, including those that the face does not show. `onToggle` receives region ids. */
export function RegionListSheet({regionIds, isUnknownAllowed, onToggle, onDismiss}) {
  const {t} = useTranslation();

  function renderChip(ids, label, accessibleLabel = label) {
    const isSelected = ids.every((id) => regionIds.includes(id));
    return (
      <Chip
        key={label}
        role="checkbox"
        label={label}
        aria-label={accessibleLabel}
        icon={isSelected ? 'check' : undefined}
        isSelected={isSelected}
        onPress={() => onToggle(ids)}
      />
    );
  }
  const renderRegionChip = (id) => renderChip([id], t(`regions.${id}`));

  return (
    <Sheet
      title={t('application.regions')}
      footer={<Button label={t('common.done')} onPress={onDismiss} />}
      onDismiss={onDismiss}
    >
      <Section title={t('face.faceSection')}>
        <ChipGroup>
          {renderChip(WHOLE_FACE_REGION_IDS, t('face.wholeFace'))}
          {UNPAIRED_REGION_IDS.map(renderRegionChip)}
        </ChipGroup>
        {PAIRED_REGION_NAMES.map((name) => {
          const [rightId, leftId] = listPairRegionIds(name);
          return (
            <Column key={name} gap="tiny">
              <Text variant="bodyStrong">{t(`regionPairs.${name}`)}</Text>
              <ChipGroup>
                {renderChip([rightId], t('face.right'), t(`regions.${rightId}`))}
                {renderChip([leftId], t('face.left'), t(`regions.${leftId}`))}
                {renderChip(
                  [rightId, leftId],
                  t('face.bothSides'),
                  `${t(`regionPairs.${name}`)}: ${t('face.bothSides')}`,
                )}
              </ChipGroup>
            </Column>
          );
        })}
      </Section>
      <Section title={t('face.offMapSection')}>
        <ChipGroup>
          {OFF_MAP_REGION_IDS.filter((id) => isUnknownAllowed || id !== UNKNOWN_REGION_ID).map(renderRegionChip)}
        </ChipGroup>
      </Section>
    </Sheet>
  );
}
