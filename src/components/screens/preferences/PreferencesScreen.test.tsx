import { act, fireEvent, screen } from '@testing-library/react-native';
import { preferenceServer, testCounts } from '../../../../test/preferenceServer';
import { renderApp } from '../../../../test/renderApp';
import { testCatalog } from '../../../../test/testCatalog';
import { failure, settle } from '../../../../test/testStore';
import { queryCounts } from '../../../types/api/feed';
import { postEdits } from '../../../types/api/preferences';
import { toInterest } from '../../../utils/matching/selection';

const press = async (name, role = 'button') => {
  fireEvent.press(screen.getByRole(role, { name }));
  await act(settle);
};
// Once for the pause before the counts are asked, and once for their answer.
async function pause() {
  for (const ms of [300, 50]) await act(() => jest.advanceTimersByTimeAsync(ms));
}

async function open(saved = {}, catalog = testCatalog(), counts = testCounts()) {
  const account = preferenceServer(saved, catalog);
  const replies = (server) => (account.replies(server), server.on(queryCounts, () => counts));
  const app = await renderApp({ replies });
  fireEvent.press(screen.getByText('Settings'));
  await press(/^Edit preferences/);
  await pause();
  return { ...app, account };
}

async function tickCohort() {
  await press(/^Study designs/);
  await press('Cohort', 'checkbox');
}

describe('editing preferences', () => {
  it('saves only the edited interest, beside one that another device added meanwhile', async () => {
    const { account, device, server } = await open();
    await tickCohort();
    account.standing.interests = [toInterest({ id: 'b', terms: ['tau'] })];
    device.foreground();
    await act(settle);
    await press('Save');
    expect(server.calls(postEdits)[0].body.edits).toHaveLength(1);
    expect(account.standing).toMatchObject({ designIds: ['cohort'], interests: [{ id: 'b' }] });
    expect(screen.getByText('Preferences saved')).toBeOnTheScreen();
    expect(screen.queryByText('Discard your changes?')).toBeNull();
  });

  it('does not call a change saved that the server lacks', async () => {
    const { server } = await open();
    server.on(postEdits, () => failure('server'));
    await tickCohort();
    await press('Save');
    expect(screen.getByText(/^Kept on this device/)).toBeOnTheScreen();
    expect(screen.getByText(/^1 change is waiting/)).toBeOnTheScreen();
    expect(screen.queryByText('Preferences saved')).toBeNull();
  });

  it('names the cause of a refusal, and does not call it saved', async () => {
    const { server, account } = await open();
    const outcomes = [{ result: 'refused', problem: { code: 'tooManyTerms', values: [] } }];
    server.on(postEdits, () => ({ preferences: account.standing, outcomes }));
    await tickCohort();
    await press('Save');
    expect(screen.getByText(/follow and mute 100 terms/)).toBeOnTheScreen();
    expect(screen.queryByText('Preferences saved')).toBeNull();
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
    expect(server.calls(postEdits)).toEqual([]);
  });

  it('tells of a merged choice until the reader has saved', async () => {
    const catalog = testCatalog({ tia: { active: false, mergedInto: 'ich' } });
    const { account } = await open({ topicIds: ['tia'] }, catalog);
    expect(screen.getByText(/Changed since you chose: TIA \(now part of Haem/)).toBeOnTheScreen();
    await press('Save');
    expect(account.standing.topicIds).toEqual(['ich']);
  });

  it('lists several interests with their rates, and renames and deletes them', async () => {
    const others = ['tau', 'gait'].map((id) => toInterest({ id, terms: [id] }));
    const counts = testCounts({ interests: { tau: { total: 8, perWeek: 2 } } });
    const { account } = await open({ topicIds: ['stroke'], interests: others }, undefined, counts);
    expect(screen.getByText('About 23 articles a week')).toBeOnTheScreen();
    await press('≈ 2 a week');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Tau imaging ');
    await press('Back');
    await press('Delete Stroke');
    await press('Save');
    expect(account.standing).toMatchObject({ name: 'Tau imaging', interests: [{ id: 'gait' }] });
  });

  it('lets the name of an only interest be taken off', async () => {
    const { account } = await open({ name: 'Clinic', topicIds: ['stroke'] });
    fireEvent.changeText(screen.getByLabelText('Name'), '');
    expect(screen.getByLabelText('Name')).toBeOnTheScreen();
    await press('Save');
    expect(account.standing.name).toBeNull();
  });

  it('saves a term that was typed and not added, and stays while it cannot be read', async () => {
    const { account } = await open();
    await press(/^Words & authors/);
    fireEvent.changeText(screen.getByLabelText('Word, phrase or author'), 'tolebru*');
    await press('Save');
    expect(screen.getByText('Write whole words, without *.')).toBeOnTheScreen();
    fireEvent.changeText(screen.getByLabelText('Word, phrase or author'), 'tolebrutinib');
    await press('Save');
    expect(account.standing.terms).toEqual(['tolebrutinib']);
  });

  it('offers a mute where leaving one design out would hide the unclassified too', async () => {
    const { account } = await open({}, undefined, testCounts({ hiddenUntagged: { design: 18 } }));
    await press(/^Study designs/);
    await press('All except…');
    await press('Editorial', 'checkbox');
    expect(screen.getByText('This also hides 18 unclassified articles.')).toBeOnTheScreen();
    await press('Mute Editorial instead');
    await press('Save');
    expect(account.standing).toMatchObject({ designIds: [], muted: { designIds: ['editorial'] } });
  });
});
