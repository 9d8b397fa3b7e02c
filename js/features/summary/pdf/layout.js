// The page is A4. Lengths are points. `y` grows downwards from the top of the page.
import {lightColors} from '../../../theme/colors';
import {fontFamilies} from '../../../theme/tokens';

export const PAGE = {width: 595, height: 842, left: 36, right: 559, top: 60, bottom: 790};
export const CONTENT_WIDTH = PAGE.right - PAGE.left;
export const COLORS = lightColors;

const {regular, semibold, mono} = fontFamilies;
export const FONT_FAMILIES = [regular, semibold, mono];

// The styles of table cells share one line height, so that the lines of a row align across its columns.
export const LINE_HEIGHT = 12;
const cellStyle = {size: 8.5, lineHeight: LINE_HEIGHT};

export const TEXT_STYLES = {
  title: {family: semibold, size: 20, lineHeight: 26, color: COLORS.text},
  subtitle: {family: semibold, size: 13, lineHeight: 18, color: COLORS.text},
  section: {family: semibold, size: 11, lineHeight: 18, color: COLORS.primary},
  body: {...cellStyle, family: regular, color: COLORS.text},
  secondary: {...cellStyle, family: regular, color: COLORS.secondaryText},
  strong: {...cellStyle, family: semibold, color: COLORS.text},
  mono: {...cellStyle, family: mono, color: COLORS.text},
  warning: {...cellStyle, family: semibold, color: COLORS.warning},
  columnLabel: {...cellStyle, family: semibold, size: 8, color: COLORS.primary},
  caption: {...cellStyle, family: regular, size: 7.5, color: COLORS.secondaryText},
};
