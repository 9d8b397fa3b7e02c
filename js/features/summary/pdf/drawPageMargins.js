import {CONTENT_WIDTH, PAGE, TEXT_STYLES} from './layout';

const HEADER_Y = 30;
const FOOTER_Y = PAGE.bottom + 14;
const NAME_WIDTH = CONTENT_WIDTH - 130;

/** Draws the header and footer of every page, so that a loose sheet still has its patient, date and disclaimer. */
export function drawPageMargins({pdf, canvas, t, formatter}, {patientName, today}) {
  const {caption, section} = TEXT_STYLES;
  const issueDate = t('summary.pdf.issuedOn', {date: formatter.formatDate(today, 'numeric')});
  const [nameLine = '', ...otherNameLines] = canvas.wrapText(patientName, caption, NAME_WIDTH);
  const shortName = otherNameLines.length > 0 ? `${nameLine}…` : nameLine;
  const pages = pdf.getPages();

  pages.forEach((page, index) => {
    canvas.page = page;
    if (index === 0) {
      canvas.drawText(t('summary.pdf.source'), section, {y: HEADER_Y - 3});
    } else {
      canvas.drawText(shortName, caption, {y: HEADER_Y});
    }
    canvas.drawText(issueDate, caption, {x: PAGE.right, y: HEADER_Y, align: 'right'});
    canvas.drawText(t('common.disclaimer'), caption, {y: FOOTER_Y});
    const pageNumber = t('summary.pdf.pageNumber', {number: index + 1, total: pages.length});
    canvas.drawText(pageNumber, caption, {x: PAGE.right, y: FOOTER_Y, align: 'right'});
  });
}
