import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import {ListCard} from './Card';

const FIRST_PAGE_SIZE = 6;
const PAGE_SIZE = 30;

/** A ListCard that mounts a long list of `items` one page at a time. `renderItem` returns an element with a key. */
export function PagedListCard({header, items, renderItem}) {
  const {t} = useTranslation();
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  const hiddenCount = items.length - visibleCount;
  return (
    <ListCard>
      {header}
      {items.slice(0, visibleCount).map(renderItem)}
      {hiddenCount > 0 ? (
        <Button
          label={t('common.showMore', {count: Math.min(hiddenCount, PAGE_SIZE)})}
          variant="text"
          isCompact
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      ) : null}
    </ListCard>
  );
}
