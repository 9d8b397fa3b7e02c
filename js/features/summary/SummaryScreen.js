import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {HistoryNotLoadedNotice} from '../../components/HistoryNotLoadedNotice';
import {Row} from '../../components/layout';
import {Footnote, Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {Touchable} from '../../components/Touchable';
import {useRefreshControl} from '../../components/useRefreshControl';
import {countPendingReviews, summarizeHistory} from '../../domain/summary';
import {useHistory, useRecords} from '../../session/storeHooks';
import {describePendingReviews} from './describePendingReviews';
import {HomeRoutineCard} from './HomeRoutineCard';
import {JsonExportSheet} from './JsonExportSheet';
import {ProductsCard} from './ProductsCard';
import {SummaryBanner} from './SummaryBanner';
import {TypeTotals} from './TypeTotals';

export function SummaryScreen({navigation}) {
  const {t} = useTranslation();
  const history = useHistory();
  const pendingReviews = countPendingReviews(useRecords('applications'));
  const pendingMessage = describePendingReviews(pendingReviews, {t, keyPrefix: 'summary'});
  const refreshControl = useRefreshControl();
  const [isJsonSheetOpen, setIsJsonSheetOpen] = useState(false);
  const {types, products, batchCount} = useMemo(() => summarizeHistory(history), [history]);

  return (
    <Screen variant="tab" title={t('tabs.Summary')} refreshControl={refreshControl}>
      <HistoryNotLoadedNotice />
      <SummaryBanner history={history} batchCount={batchCount} />
      <Row gap="small" isWrapping>
        <Button
          label={t('summary.exportPdf')}
          icon="file-pdf-box"
          onPress={() => navigation.navigate('SummaryPdf')}
          style={styles.pdfButton}
        />
        <Button
          label="JSON"
          aria-label={t('summary.exportJson')}
          variant="outlined"
          onPress={() => setIsJsonSheetOpen(true)}
        />
      </Row>
      {pendingMessage ? (
        <Touchable onPress={() => navigation.navigate('Review')}>
          <Notice tone="primary" icon="clock-outline" message={`${pendingMessage} ${t('summary.tapToReview')}`} />
        </Touchable>
      ) : null}
      {history.length > 0 ? (
        <Section title={t('summary.byType')}>
          <TypeTotals types={types} />
        </Section>
      ) : null}
      <Section title={t('summary.products')}>
        <ProductsCard products={products} />
      </Section>
      <Section title={t('summary.homeRoutine')}>
        <HomeRoutineCard />
      </Section>
      <Footnote message={t('common.disclaimer')} />
      {isJsonSheetOpen ? <JsonExportSheet onDismiss={() => setIsJsonSheetOpen(false)} /> : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pdfButton: {flexGrow: 1},
});
