import {isAppliedAfterExpiry} from '../../../domain/applications';
import {formatNumericDate} from '../../../domain/calendarDates';
import {createTable} from './createTable';

const COLUMN_WIDTHS = {date: 62, product: 128, batch: 97, regions: 138, professional: 98};

function createRow(application, {t, formatter}) {
  const {type, brand, registrationNumber, batch, expiryDate, source, clinicName, notes, patientNote} = application;
  const isFromClinic = source === 'clinic';
  const addLabel = (labelKey, text) => text && `${t(labelKey)}: ${text}`;
  return {
    cells: [
      [[formatter.formatApplicationDate(application), 'strong']],
      [
        [formatter.formatProductName(application), 'strong'],
        [[t(`types.${type}`), brand].filter(Boolean).join(' · '), 'secondary'],
        [registrationNumber && `ANVISA ${registrationNumber}`, 'mono'],
      ],
      [
        batch ? [batch, 'mono'] : [t('summary.noBatch'), 'secondary'],
        [expiryDate && t('summary.pdf.expiry', {date: formatNumericDate(expiryDate)}), 'secondary'],
        [isAppliedAfterExpiry(application) && t('application.appliedAfterExpiry'), 'warning'],
      ],
      [
        [formatter.formatAmount(application), 'strong'],
        [formatter.formatRegions(application), 'body'],
      ],
      [
        [application.professional, 'body'],
        [isFromClinic ? t('application.recordedByClinic', {clinicName}) : t('summary.pdf.recordedBySelf'), 'secondary'],
      ],
    ],
    details: [
      [addLabel(isFromClinic ? 'summary.pdf.clinicNotes' : 'summary.pdf.privateNotes', notes), 'secondary'],
      [addLabel('summary.pdf.privateNotes', patientNote), 'secondary'],
    ],
  };
}

export async function appendApplications(context, history) {
  const table = createTable(context, {title: context.t('summary.pdf.applications'), columnWidths: COLUMN_WIDTHS});
  for (const application of history) {
    table.appendRow(createRow(application, context));
    await context.completeStep();
  }
}
