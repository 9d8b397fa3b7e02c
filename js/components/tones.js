/** The color tokens and the default icon of each kind of message. */
export const TONES = {
  neutral: {color: 'text', background: 'surfaceMuted', icon: 'information-outline'},
  primary: {color: 'primary', background: 'primaryContainer', icon: 'check-circle-outline'},
  strong: {color: 'onPrimary', background: 'primary', icon: 'information-outline'},
  warning: {color: 'warning', background: 'warningContainer', icon: 'alert-outline'},
  error: {color: 'error', background: 'errorContainer', icon: 'alert-circle-outline'},
};
