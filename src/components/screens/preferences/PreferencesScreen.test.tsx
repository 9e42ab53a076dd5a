import { act, fireEvent, screen } from '@testing-library/react-native';
import { preferenceServer } from '../../../../test/preferenceServer';
import { renderApp } from '../../../../test/renderApp';
import { testCatalog } from '../../../../test/testCatalog';
import { settle } from '../../../../test/testStore';
import { putPreferences } from '../../../types/api/preferences';

const press = async (name) => {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(settle);
};

async function open(saved = {}, catalog = testCatalog()) {
  const account = preferenceServer(saved, catalog);
  const app = await renderApp({ replies: account.replies });
  fireEvent.press(screen.getByText('Settings'));
  await press(/^Edit preferences/);
  return { ...app, account };
}

async function tickCohort() {
  await press(/^Study designs/);
  fireEvent.press(screen.getByRole('checkbox', { name: 'Cohort' }));
}

describe('editing preferences', () => {
  it('saves only the edited group, beside what another device saved meanwhile', async () => {
    const { account, device, server } = await open();
    await tickCohort();
    account.standing = { ...account.standing, topicIds: ['stroke'], version: 2 };
    device.foreground();
    await act(settle);
    await press('Save');
    expect(server.calls(putPreferences)[0].body).not.toHaveProperty('topicIds');
    expect(
      screen.getByRole('button', { name: /Stroke · Cohort · All journals/ }),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Discard your changes?')).toBeNull();
  });

  it('asks before leaving with a change', async () => {
    const { server } = await open();
    await tickCohort();
    await press('Back');
    await press('Keep editing');
    expect(screen.getByRole('checkbox', { name: 'Cohort' })).toBeChecked();
    await press('Back');
    await press('Discard');
    expect(screen.queryByRole('searchbox')).toBeNull();
    expect(server.calls(putPreferences)).toEqual([]);
  });

  it('tells of a merged choice until the reader has saved', async () => {
    const catalog = testCatalog({ tia: { active: false, mergedInto: 'ich' } });
    const { account } = await open({ topicIds: ['tia'] }, catalog);
    expect(screen.getByText(/Changed since you chose: TIA \(now part of Haem/)).toBeOnTheScreen();
    await press('Save');
    expect(account.standing.topicIds).toEqual(['ich']);
  });
});
