import {Fragment} from 'react';
import {ClinicIdentity} from '../../components/clinics/ClinicIdentity';
import {groupByVisit} from '../../domain/review';

/** Renders each of `items` below the clinic and date of its visit. Cards are never recycled, so none shares state. */
export function VisitGroups({items, renderItem}) {
  return groupByVisit(items).map((visitItems) => (
    <Fragment key={visitItems[0].visitId}>
      <ClinicIdentity record={visitItems[0]} />
      {visitItems.map((item) => (
        <Fragment key={item.id}>{renderItem(item)}</Fragment>
      ))}
    </Fragment>
  ));
}
