import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {Chip, ChipGroup} from '../../components/Chip';
import {Footnote, Notice} from '../../components/Notice';
import {getVisitState} from '../../domain/visitState';
import {ReferenceSheet} from './ReferenceSheet';
import {useVisitText} from './useVisitText';
import {VisitHeading} from './VisitHeading';

const STATE_ICONS = {
  open: 'clock-outline',
  closed: 'lock-clock',
  revoked: 'link-off',
  anonymized: 'shield-lock-outline',
};

/** Who the visit is with, and what it still accepts. With `isDraftBlocked`, the state is a warning. */
export function VisitDetailsCard({visit, isDraftBlocked}) {
  const {t} = useTranslation();
  const {formatTimestamp} = useVisitText();
  const [isEditingReference, setIsEditingReference] = useState(false);
  const state = getVisitState(visit);
  const icon = STATE_ICONS[state];

  let explanation = null;
  if (isDraftBlocked) {
    explanation = <Notice tone="warning" icon={icon} message={t(`clinic.draft.blocked.${state}`)} />;
  } else if (visit.openUntil) {
    const time = formatTimestamp(visit.openUntil);
    explanation = <Footnote icon={icon} message={t(`clinic.visit.state.${state}`, {time})} />;
  }

  return (
    <Card>
      <VisitHeading visit={visit} />
      {explanation}
      {visit.isLinkActive ? (
        <ChipGroup>
          <Chip
            icon={visit.reference ? 'pencil-outline' : 'plus'}
            label={t(visit.reference ? 'clinic.reference.edit' : 'clinic.reference.add')}
            onPress={() => setIsEditingReference(true)}
          />
        </ChipGroup>
      ) : null}
      {isEditingReference ? <ReferenceSheet visit={visit} onDismiss={() => setIsEditingReference(false)} /> : null}
    </Card>
  );
}
