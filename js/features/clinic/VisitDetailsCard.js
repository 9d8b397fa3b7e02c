import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {Chip, ChipGroup} from '../../components/Chip';
import {IconButton} from '../../components/IconButton';
import {Footnote, Notice} from '../../components/Notice';
import {getVisitState} from '../../domain/visitState';
import {ReferenceSheet} from './ReferenceSheet';
import {useVisitText} from './useVisitText';
import {VisitHeading} from './VisitHeading';

const STATE_ICONS = {
  open: 'clock-outline',
  closed: 'lock-clock',
  full: 'tray-full',
  revoked: 'link-off',
  anonymized: 'shield-lock-outline',
};

/**
 * Who the visit is with, and what it still accepts. The `blockReason` of its draft shows as a warning.
 * With `isDraftReady`, the card is one row, which leaves the screen to the draft.
 */
export function VisitDetailsCard({visit, blockReason, isDraftReady}) {
  const {t} = useTranslation();
  const {formatTimestamp} = useVisitText();
  const [isEditingReference, setIsEditingReference] = useState(false);
  const state = getVisitState(visit);
  const icon = STATE_ICONS[blockReason ?? state];

  let explanation = null;
  if (blockReason) {
    explanation = <Notice tone="warning" icon={icon} message={t(`clinic.draft.blocked.${blockReason}`)} />;
  } else if (visit.openUntil && !isDraftReady) {
    const time = formatTimestamp(visit.openUntil);
    explanation = <Footnote icon={icon} message={t(`clinic.visit.state.${state}`, {time})} />;
  }

  const referenceProps = {
    label: t(visit.reference ? 'clinic.reference.edit' : 'clinic.reference.add'),
    onPress: () => setIsEditingReference(true),
  };
  return (
    <Card>
      <VisitHeading
        visit={visit}
        trailing={
          visit.isLinkActive && isDraftReady ? (
            <IconButton icon="card-account-details-outline" {...referenceProps} />
          ) : null
        }
      />
      {explanation}
      {visit.isLinkActive && !isDraftReady ? (
        <ChipGroup>
          <Chip icon={visit.reference ? 'pencil-outline' : 'plus'} {...referenceProps} />
        </ChipGroup>
      ) : null}
      {isEditingReference ? <ReferenceSheet visit={visit} onDismiss={() => setIsEditingReference(false)} /> : null}
    </Card>
  );
}
