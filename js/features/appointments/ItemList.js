import {CardList} from '../../components/clinics/CardList';
import {ClinicIdentity} from '../../components/clinics/ClinicIdentity';
import {groupByVisit} from '../../domain/review';

/** A CardList of clinic `items`, grouped below the clinic and date of their visits. */
export function ItemList({items, renderItem, ...props}) {
  const groupedItems = groupByVisit(items).flat();
  return (
    <CardList
      items={groupedItems}
      renderCard={(item, index) => (
        <>
          {groupedItems[index - 1]?.visitId === item.visitId ? null : <ClinicIdentity record={item} />}
          {renderItem(item)}
        </>
      )}
      {...props}
    />
  );
}
