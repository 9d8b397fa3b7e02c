import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Chip, ChipGroup} from '../../components/Chip';
import {HistoryNotLoadedNotice} from '../../components/HistoryNotLoadedNotice';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useToast} from '../../components/Toast';
import {Touchable} from '../../components/Touchable';
import {useServices} from '../../services/ServicesContext';
import {usePhotoGroups} from '../../session/photoHooks';
import {PdfContent} from './PdfContent';
import {usePdfFile} from './usePdfFile';
import {useSummaryContent} from './useSummaryContent';

const NO_PHOTO_GROUPS = [];

function OptionChip({isSelected, ...props}) {
  const icon = isSelected ? 'checkbox-marked' : 'checkbox-blank-outline';
  return <Chip role="checkbox" icon={icon} isSelected={isSelected} {...props} />;
}

export function SummaryPdfScreen() {
  const {t} = useTranslation();
  const {exportFiles} = useServices();
  const showToast = useToast();
  const {content, hasNotes, toggleNotes} = useSummaryContent();
  const photoGroups = usePhotoGroups();
  const [includesPhotos, setIncludesPhotos] = useState(false);
  const pdf = usePdfFile(content, includesPhotos ? photoGroups : NO_PHOTO_GROUPS);
  const photoCount = photoGroups.flatMap(({photos}) => photos).length;
  const sharePdf = () => exportFiles.shareFile(pdf.file).catch(() => showToast(t('summary.shareFailed')));

  const footer = (
    <>
      <HistoryNotLoadedNotice />
      {pdf.missingPhotoCount > 0 ? (
        <Touchable onPress={pdf.retryExport}>
          <Notice tone="warning" message={t('summary.missingPhotos', {count: pdf.missingPhotoCount})} />
        </Touchable>
      ) : null}
      <ChipGroup role="group" aria-label={t('summary.include')}>
        {hasNotes || photoCount > 0 ? (
          <Text variant="label" color="secondaryText">
            {t('summary.include')}
          </Text>
        ) : null}
        {hasNotes ? (
          <OptionChip
            label={t('summary.includeNotes')}
            isSelected={content.includesPrivateNotes}
            onPress={toggleNotes}
          />
        ) : null}
        {photoCount > 0 ? (
          <OptionChip
            label={t('summary.includePhotos', {count: photoCount})}
            isSelected={includesPhotos}
            onPress={() => setIncludesPhotos(!includesPhotos)}
          />
        ) : null}
      </ChipGroup>
      <Button label={t('summary.share')} icon="share-variant-outline" disabled={!pdf.file} onPress={sharePdf} />
    </>
  );
  return (
    <Screen title={t('summary.previewTitle')} isScrollable={false} footer={footer}>
      <PdfContent pdf={pdf} />
    </Screen>
  );
}
