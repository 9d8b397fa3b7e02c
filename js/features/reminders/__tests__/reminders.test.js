import {act, screen, waitFor} from '@testing-library/react-native';
import {createFakeServices} from '../../../../dev/fakes/createFakeServices';
import {buildUser} from '../../../../dev/testing/factories';
import {renderApp, renderOfflineApp} from '../../../../dev/testing/renderApp';
import {buildHomeProduct, buildReminderSetting} from '../../../../dev/testing/routineFactories';

const user = buildUser();
const product = buildHomeProduct({slots: ['afternoon']});
const setting = buildReminderSetting(user, {slot: 'afternoon', time: '16:00'});

let services;
let actor;

async function openProfile(records) {
  ({actor} = await renderOfflineApp({services, user, records: {homeProducts: [product], ...records}}));
  await actor.press(screen.getByRole('tab', {name: /Perfil/}));
}

async function pressButton(name) {
  await actor.press(await screen.findByRole('button', {name}));
}

async function turnOnAfternoonReminder() {
  await pressButton(/Lembretes da rotina/);
  await actor.press(screen.getByRole('switch', {name: /Tarde/}));
}

async function changeAfternoonTime(time) {
  await pressButton(/Lembretes da rotina/);
  await pressButton(/Mudar o horário: Tarde/);
  await actor.paste(screen.getByLabelText('HH:mm'), time);
  await pressButton('Concluir');
}

function waitForReminders(expectedReminders) {
  return waitFor(() => expect(services.notifications.listReminders()).toMatchObject(expectedReminders));
}

beforeEach(() => {
  services = createFakeServices();
});

describe('without the permission', () => {
  test('launching does not ask for it', async () => {
    const requestPermission = jest.spyOn(services.notifications, 'requestPermission');

    await openProfile({reminderSettings: [setting]});

    expect(requestPermission).not.toHaveBeenCalled();
  });

  test('turning on the first reminder asks for it, and schedules the reminder', async () => {
    await openProfile();

    await turnOnAfternoonReminder();

    await waitForReminders([{id: 'afternoon', time: '13:00'}]);
  });

  test('a denial links to the system settings', async () => {
    services.notifications.setPromptAnswer(false);
    await openProfile();
    await turnOnAfternoonReminder();

    await pressButton('Abrir ajustes');

    expect(services.systemSettings.openCount).toBe(1);
  });

  test('a reminder enabled on another device says that this one cannot show it', async () => {
    await openProfile({reminderSettings: [setting]});

    expect(await screen.findByText('Sem permissão para notificar neste aparelho')).toBeOnTheScreen();
  });

  test('allowing notifications schedules a reminder that another device enabled', async () => {
    await openProfile({reminderSettings: [setting]});
    await pressButton(/Lembretes da rotina/);

    await pressButton('Permitir notificações');

    await waitForReminders([{time: '16:00'}]);
  });
});

describe('with the permission', () => {
  beforeEach(() => services.notifications.setPermission(true));

  test('only an enabled slot with an active product has a reminder', async () => {
    await openProfile({
      homeProducts: [buildHomeProduct({slots: ['afternoon', 'evening']}), buildHomeProduct({archivedAt: '2025-01-01'})],
      reminderSettings: [
        buildReminderSetting(user, {slot: 'morning'}),
        setting,
        buildReminderSetting(user, {slot: 'evening', enabled: false}),
      ],
    });

    await waitForReminders([{id: 'afternoon'}]);
  });

  test('changing 16:00 to 17:50 leaves one reminder, also after a restart', async () => {
    await openProfile({reminderSettings: [setting]});
    await changeAfternoonTime('17:50');
    await waitForReminders([{time: '17:50'}]);

    screen.unmount();
    await services.notifications.cancelReminders();
    await renderApp({services});

    await waitForReminders([{time: '17:50'}]);
  });

  test('choosing a time turns the reminder on', async () => {
    await openProfile();

    await changeAfternoonTime('14:15');

    await waitForReminders([{id: 'afternoon', time: '14:15'}]);
  });

  test('closing the app keeps the reminders', async () => {
    await openProfile({reminderSettings: [setting]});
    await waitForReminders([{time: '16:00'}]);

    screen.unmount();

    expect(services.notifications.listReminders()).toHaveLength(1);
  });

  test('a language change rewrites the reminder', async () => {
    await openProfile({reminderSettings: [setting]});
    await pressButton(/Idioma/);

    await actor.press(screen.getByRole('radio', {name: /English/}));

    await waitForReminders([{title: 'Afternoon routine'}]);
  });

  test('signing out cancels the reminders', async () => {
    await openProfile({reminderSettings: [setting]});
    await waitForReminders([{time: '16:00'}]);

    await pressButton(/Sair/);
    await actor.press(screen.getAllByRole('button', {name: /Sair/}).at(-1));

    await waitForReminders([]);
  });

  test('a launch without a session cancels the reminders that it left', async () => {
    await services.notifications.replaceReminders({reminders: [{id: 'morning'}]});

    await renderApp({services});

    await waitForReminders([]);
  });
});

test('a press that launches the app opens the Routine tab', async () => {
  services.notifications.pressReminder();

  await renderOfflineApp({services});

  expect(await screen.findByRole('tab', {name: /Rotina/, selected: true})).toBeOnTheScreen();
});

test('a press while another screen is open returns to the Routine tab', async () => {
  await openProfile();
  await pressButton(/Lembretes da rotina/);

  act(() => services.notifications.pressReminder());

  expect(await screen.findByRole('tab', {name: /Rotina/, selected: true})).toBeOnTheScreen();
});
