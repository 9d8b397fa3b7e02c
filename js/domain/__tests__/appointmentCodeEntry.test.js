import {parseAppointmentCode, parseAppointmentLink} from '../appointmentCodeEntry';

test.each(['K7M4XP', 'k7m4xp', ' K7M 4XP\n', 'k7m-4xp', 'K7M–4XP', 'semblante://code/k7m4xp'])(
  '%j is the code K7M4XP',
  (text) => {
    expect(parseAppointmentCode(text)).toEqual({code: 'K7M4XP'});
  },
);

test.each([
  ['', 'codeLength'],
  ['K7M4X', 'codeLength'],
  ['K7M4XPP', 'codeLength'],
  ['K7M4X0', 'codeLookAlike'],
  ['k7m4xl', 'codeLookAlike'],
  ['K7M4XÇ', 'codeCharacters'],
  ['https://example.com', 'codeCharacters'],
])('%j is refused with %s', (text, error) => {
  expect(parseAppointmentCode(text)).toEqual({error});
});

test.each(['K7M4XP', 'https://example.com/code/K7M4XP', 'semblante://auth?token=abc'])(
  '%j is not an appointment link',
  (url) => {
    expect(parseAppointmentLink(url)).toBeNull();
  },
);
