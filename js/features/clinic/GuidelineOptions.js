import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ListCard} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Column} from '../../components/layout';
import {Text} from '../../components/Text';
import {useToast} from '../../components/Toast';
import {Touchable} from '../../components/Touchable';
import {toggleGuideline} from '../../domain/visitDraft';
import {useSession} from '../../session/SessionContext';
import {sizes, spacing} from '../../theme/tokens';

/** A row of a ListCard with the text of a guideline, which is truncated unless `isExpanded`. */
export function GuidelineRow({body, isExpanded, leading, trailing, ...props}) {
  return (
    <Touchable style={styles.row} {...props}>
      {leading}
      <Text numberOfLines={isExpanded ? undefined : 3} style={styles.body}>
        {body}
      </Text>
      {trailing}
    </Touchable>
  );
}

/** Guidelines to send with the draft of `visit`. A checked one shows in full, because it cannot be changed afterwards. */
export function GuidelineOptions({visit, bodies, checkedBodies}) {
  const {t} = useTranslation();
  const {draftStore} = useSession();
  const showToast = useToast();

  function toggleOption(body) {
    draftStore
      .updateItems(visit, (items) => toggleGuideline(items, body))
      .catch(() => showToast(t('clinic.form.autosaveFailed')));
  }

  function renderOption(body) {
    const isChecked = checkedBodies.includes(body);
    return (
      <GuidelineRow
        key={body}
        role="checkbox"
        aria-checked={isChecked}
        body={body}
        isExpanded={isChecked}
        leading={
          <Icon
            name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={24}
            color={isChecked ? 'primary' : 'secondaryText'}
          />
        }
        onPress={() => toggleOption(body)}
      />
    );
  }

  return (
    <Column gap="small">
      <Text variant="caption" color="secondaryText">
        {t('clinic.guideline.attach')}
      </Text>
      <ListCard>{bodies.map(renderOption)}</ListCard>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    paddingVertical: spacing.gap,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
  },
  body: {flex: 1},
});
