import {getToday} from '../../domain/calendarDates';

export function createFileName(extension) {
  return `semblante-codex-${getToday()}.${extension}`;
}
