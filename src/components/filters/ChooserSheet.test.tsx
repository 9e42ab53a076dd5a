import { act, fireEvent, screen } from '@testing-library/react-native';
import { preferenceServer, testCounts as counts } from '../../../test/preferenceServer';
import { renderScreen } from '../../../test/renderApp';
import { testCatalog } from '../../../test/testCatalog';
import { failure, settle } from '../../../test/testStore';
import { getFilters } from '../../types/api/catalog';
import { queryCounts } from '../../types/api/feed';
import { postEdits } from '../../types/api/preferences';
import { toSelection } from '../../utils/matching/selection';
import { ChooserSheet } from './ChooserSheet';

const box = (name) => screen.getByRole('checkbox', { name });
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
// Once for the pause before the counts are asked, and once for their answer.
async function pause() {
  for (const ms of [300, 50]) await act(() => jest.advanceTimersByTimeAsync(ms));
}

async function open({
  value = {},
  catalog = testCatalog(),
  reply = () => counts(),
  ...props
} = {}) {
  const handlers = { onApply: jest.fn(), onClose: jest.fn() };
  const app = await renderScreen(
    <ChooserSheet title="Filter" value={toSelection(value)} {...handlers} {...props} />,
    {
      replies(server) {
        preferenceServer({}, catalog).replies(server);
        if (!catalog) server.on(getFilters, () => failure('server'));
        server.on(queryCounts, reply);
      },
    },
  );
  await pause();
  return { ...app, ...handlers };
}

describe('the chooser', () => {
  it('gives a parent three states, and applies what is ticked', async () => {
    const { onApply, onClose } = await open();
    expect(screen.getByText('About 23 articles a week')).toBeOnTheScreen();
    press('Topics & subspecialties: All');
    fireEvent.press(box('Stroke, 40 articles'));
    press('Stroke, 3 of 3');
    fireEvent.press(box('TIA'));
    expect(box('Stroke, 40 articles')).toBePartiallyChecked();
    expect(box('Stroke: General')).toBeChecked();
    press('Apply');
    expect(onApply).toHaveBeenCalledWith(toSelection({ topicIds: ['ich', 'stroke-general'] }));
    expect(onClose).toHaveBeenCalled();
  });

  it('finds a word of another language, and explains a design', async () => {
    await open();
    fireEvent.changeText(screen.getByRole('searchbox'), 'Bloeding');
    expect(box('Haemorrhage')).not.toBeChecked();
    fireEvent.changeText(screen.getByRole('searchbox'), 'rct');
    expect(screen.getByText('People were assigned by chance.')).toBeOnTheScreen();
    fireEvent.changeText(screen.getByRole('searchbox'), 'xyz');
    expect(screen.getByText('No topic, design or journal has that name.')).toBeOnTheScreen();
  });

  it("fills from a starting point, and can bring the reader's own choices back", async () => {
    await open({ value: { topicIds: ['headache'] } });
    fireEvent.press(box('Practice-changing only'));
    expect(screen.getByText('RCT, Guideline')).toBeOnTheScreen();
    press('Undo');
    expect(screen.getByRole('button', { name: /subspecialties: Headache/ })).toBeOnTheScreen();
  });

  it('shows a retired choice as retired, and says so when removing it widens the group', async () => {
    await open({ value: { topicIds: ['tia'] }, catalog: testCatalog({ tia: { active: false } }) });
    press('Review');
    press('Remove TIA (retired)');
    expect(screen.getByText('Back to all topics.')).toBeOnTheScreen();
  });

  it('offers the widening that helps most in one tap', async () => {
    const reply = () => counts({ total: 0, perWeek: 0, widening: { group: 'phase', gain: 31 } });
    const { onApply } = await open({
      value: { phaseIds: ['phase-3'], designIds: ['cohort'] },
      reply,
    });
    press('Allow all phases (+31)');
    press('Apply');
    expect(onApply).toHaveBeenCalledWith(toSelection({ designIds: ['cohort'] }));
  });

  it('never lets late counts of an earlier selection replace newer ones', async () => {
    let answerFirst;
    const first = new Promise((resolve) => (answerFirst = resolve));
    await open({
      reply: ({ body }) =>
        body.filter.interests[0].designIds.length > 0 ? counts({ perWeek: 2 }) : first,
    });
    fireEvent.press(box('Practice-changing only'));
    await pause();
    await act(async () => answerFirst(counts()));
    expect(screen.getByText('About 2 articles a week')).toBeOnTheScreen();
  });

  it("does not blame the reader's choices on a server without articles", async () => {
    const catalog = testCatalog();
    catalog.journals.forEach((journal) => (journal.articlesPerWeek = 0));
    const value = { topicIds: ['stroke'], designIds: ['rct'] };
    await open({ catalog, value, reply: () => counts({ total: 0, perWeek: 0 }) });
    expect(screen.getByText('No articles yet')).toBeOnTheScreen();
    expect(screen.queryByText('Clear all')).toBeNull();
  });

  it('asks before closing with a change, and not without one', async () => {
    const { onClose, onApply } = await open();
    fireEvent.press(box('Practice-changing only'));
    press('Close');
    press('Keep editing');
    expect(onClose).not.toHaveBeenCalled();
    fireEvent.press(box('Practice-changing only'));
    press('Close');
    expect(onClose).toHaveBeenCalledTimes(1);
    expect(onApply).not.toHaveBeenCalled();
  });

  it('asks for no counts when they are off', async () => {
    const { server } = await open({ showCounts: false });
    expect(screen.queryByText(/a week/)).toBeNull();
    expect(server.calls(queryCounts)).toEqual([]);
  });

  it('offers a group that only the catalog knows', async () => {
    const catalog = testCatalog();
    const label = 'Populations';
    catalog.groups.push({ id: 'age', kind: 'age', labelEn: label, labelNl: label, labelEs: label });
    for (const id of ['Children', 'Adults']) {
      const labels = { en: id, nl: id, es: id };
      catalog.options.push({
        ...catalog.options[0],
        groupId: 'age',
        id,
        labels,
        shortLabels: labels,
      });
    }
    const { onApply } = await open({ catalog });
    press('Populations: All');
    expect(box('Select all: Populations: all')).toBeChecked();
    fireEvent.press(box('Children'));
    press('Apply');
    expect(onApply).toHaveBeenCalledWith({ ...toSelection({}), ageIds: ['Children'] });
  });

  it('follows a word that no option is called, in the saved choices', async () => {
    const { server } = await open();
    fireEvent.changeText(screen.getByRole('searchbox'), 'orvenamate');
    fireEvent.press(box('Follow “orvenamate”'));
    await act(settle);
    expect(server.calls(postEdits)[0].body.edits).toMatchObject([
      { edit: { interest: { terms: ['orvenamate'] } } },
    ]);
    expect(box('Follow “orvenamate”')).toBeChecked();
  });

  it('offers another try when the catalog did not load', async () => {
    const { server } = await open({ catalog: null });
    server.on(getFilters, () => testCatalog());
    press('Try again');
    await pause();
    expect(screen.getByText('Study designs')).toBeOnTheScreen();
  });
});
