import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {PHOTO_KINDS} from '../../domain/photos';
import {useServices} from '../../services/ServicesContext';
import {useSession} from '../../session/SessionContext';
import {Button} from '../Button';
import {Chip, ChipGroup} from '../Chip';
import {Column} from '../layout';
import {Footnote, Notice} from '../Notice';
import {Sheet} from '../Sheet';
import {Text} from '../Text';
import {useToast} from '../Toast';
import {useFormatter} from '../useFormatter';

export function AddPhotoSheet({applicationId, initialKind, onDismiss}) {
  const {t} = useTranslation();
  const {selectPhoto, systemSettings} = useServices();
  const {photoFiles} = useSession();
  const {formatError} = useFormatter();
  const showToast = useToast();
  const [kind, setKind] = useState(initialKind);
  const [{openSource, error}, setAttempt] = useState({});

  async function addPhoto(source) {
    setAttempt({openSource: source});
    try {
      const isAdded = await selectPhoto(source, (sourcePath) => photoFiles.addPhoto({applicationId, kind, sourcePath}));
      setAttempt({});
      if (isAdded) {
        showToast(t('photos.added'));
        onDismiss();
      }
    } catch (attemptError) {
      setAttempt({error: attemptError});
    }
  }

  const isCameraDenied = error?.code === 'camera_denied';
  const getSourceProps = (source) => ({
    isLoading: openSource === source,
    disabled: Boolean(openSource),
    onPress: () => addPhoto(source),
  });
  const footer = (
    <>
      <Button label={t('photos.takePhoto')} icon="camera-outline" {...getSourceProps('camera')} />
      <Button
        label={t('photos.chooseFromLibrary')}
        icon="image-outline"
        variant="outlined"
        {...getSourceProps('library')}
      />
    </>
  );
  return (
    <Sheet title={t('photos.add')} footer={footer} onDismiss={onDismiss}>
      <Column gap="tiny">
        <Text color="secondaryText">{t('photos.kindQuestion')}</Text>
        <ChipGroup role="radiogroup" aria-label={t('photos.kindQuestion')}>
          {PHOTO_KINDS.map((option) => (
            <Chip
              key={option}
              role="radio"
              label={t(`photos.kinds.${option}`)}
              isSelected={option === kind}
              onPress={() => setKind(option)}
            />
          ))}
        </ChipGroup>
      </Column>
      {error ? (
        <Notice tone="error" icon={isCameraDenied ? 'camera-off-outline' : undefined} message={formatError(error)} />
      ) : (
        <Footnote icon="lock-outline" message={t('photos.privacyNote')} />
      )}
      {isCameraDenied ? (
        <Button
          label={t('common.openSettings')}
          icon="cog-outline"
          variant="text"
          onPress={systemSettings.openSettings}
        />
      ) : null}
    </Sheet>
  );
}
